import type { Day } from 'date-fns';

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

/** The regions that do not start on Monday, from Unicode CLDR 48. Hermes has no `Intl.Locale`. */
const REGION_GROUPS: { firstWeekday: Day; regionCodes: string }[] = [
  { firstWeekday: FRIDAY, regionCodes: 'MV' },
  { firstWeekday: SATURDAY, regionCodes: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    firstWeekday: SUNDAY,
    regionCodes:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
];

/** `regionCode` is an ISO 3166-1 alpha-2 code. An unknown region starts on Monday. */
export function getFirstWeekday(regionCode: string): Day {
  const group = REGION_GROUPS.find(({ regionCodes }) =>
    regionCodes.split(' ').includes(regionCode),
  );
  return group?.firstWeekday ?? MONDAY;
}
