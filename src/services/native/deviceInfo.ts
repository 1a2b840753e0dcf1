import { getDeviceId, getModel, getVersion } from 'react-native-device-info';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';

import type { DeviceInfo } from '../types';

export const deviceInfo: DeviceInfo = {
  getAppVersion: getVersion,
  // `getModel` returns only "iPhone" for a model that is newer than the library.
  getDeviceModel: () => `${getModel()} (${getDeviceId()})`,
  getLocale: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    regionCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  }),
};
