import NetInfo from '@react-native-community/netinfo';
import { Appearance, AppState, Linking } from 'react-native';
import Share from 'react-native-share';

import { appLifecycle } from '../../../src/services/native/appLifecycle';
import { createConnectivity } from '../../../src/services/native/connectivity';
import { deviceInfo } from '../../../src/services/native/deviceInfo';
import { mailLink } from '../../../src/services/native/mailLink';
import { shareSheet } from '../../../src/services/native/shareSheet';
import { systemAppearance } from '../../../src/services/native/systemAppearance';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: async () => ({ isConnected: true, isInternetReachable: false }),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getModel: () => 'iPhone',
  getDeviceId: () => 'iPhone19,1',
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-US' }],
  getCountry: () => 'DE',
  uses24HourClock: () => true,
}));

describe('connectivity', () => {
  it('turns off the reachability request', () => {
    createConnectivity();

    const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  it('reports a connection although reachability is never tested', async () => {
    expect(await createConnectivity().isConnected()).toBe(true);
  });
});

describe('app lifecycle', () => {
  function listReportedChanges(appStates) {
    const changes = [];
    AppState.currentState = 'active';
    appLifecycle.addForegroundListener(isForeground => changes.push(isForeground));
    const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
    appStates.forEach(appState => handleChange(appState));
    return changes;
  }

  it('reports a lock and an unlock once each', () => {
    expect(listReportedChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([
      false,
      true,
    ]);
  });

  it('treats the inactive state as foreground', () => {
    expect(listReportedChanges(['inactive', 'active'])).toEqual([]);
  });
});

describe('device info', () => {
  it('adds the hardware id to the model', () => {
    expect(deviceInfo.getDeviceModel()).toBe('iPhone (iPhone19,1)');
  });

  it('reports the region separately from the preferred languages', () => {
    expect(deviceInfo.getLocale()).toEqual({
      languageTags: ['pt-BR', 'en-US'],
      regionCode: 'DE',
      uses24HourClock: true,
    });
  });
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s theme as the color scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemAppearance.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('shares text without treating a cancel as a failure', async () => {
  await shareSheet.shareText('Try Stillpour');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Try Stillpour', failOnCancel: false });
});

it('rejects a mail link that no app opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(mailLink.openMailUrl('mailto:support@stillpour.example')).rejects.toThrow(
    'Unable to open URL',
  );
});
