import type { Day } from 'date-fns';

import { getFirstWeekday } from '../domain/firstWeekday';
import { useAppSelector } from './storeHooks';

/** The first day of the week in the device's region, whatever the app's language. */
export function useFirstWeekday(): Day {
  return getFirstWeekday(useAppSelector(state => state.device.locale.regionCode));
}
