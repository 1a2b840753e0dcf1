import path from 'node:path';

import { compareItems, compareValues, requireItems } from './comparisons.mjs';
import { IOS_DIRECTORIES, LANGUAGE_TAGS, listFontPaths, readPlist } from './project-files.mjs';

const APP_INFO_PATH = `${IOS_DIRECTORIES.app}/Info.plist`;
const WIDGET_INFO_PATH = `${IOS_DIRECTORIES.widget}/Info.plist`;
const PRIVACY_MANIFEST_PATH = `${IOS_DIRECTORIES.app}/PrivacyInfo.xcprivacy`;

const EXPECTED_VALUES_BY_PATH = {
  [APP_INFO_PATH]: {
    CFBundleDisplayName: 'Stillpour',
    NSSupportsLiveActivities: true,
    UIBackgroundModes: undefined,
    UILaunchStoryboardName: 'LaunchScreen',
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    UIApplicationSceneManifest: {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
          },
        ],
      },
    },
  },
  [WIDGET_INFO_PATH]: {
    NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
  },
  [`${IOS_DIRECTORIES.app}/Stillpour.entitlements`]: {
    'com.apple.developer.usernotifications.time-sensitive': true,
  },
  [PRIVACY_MANIFEST_PATH]: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
};

/** The required-reason APIs that React Native and the native libraries link. */
const ACCESSED_API_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

/** The Info.plist files, the entitlements and the privacy manifest hold the required keys. */
export function* checkPropertyLists() {
  for (const [filePath, expectedValues] of Object.entries(EXPECTED_VALUES_BY_PATH)) {
    const plist = readPlist(filePath);
    for (const [key, expected] of Object.entries(expectedValues)) {
      yield* compareValues(`${key} in ${filePath}`, plist[key], expected);
    }
  }

  const fontNames = listFontPaths().map(fontPath => path.basename(fontPath));
  for (const filePath of [APP_INFO_PATH, WIDGET_INFO_PATH]) {
    yield* compareItems(`UIAppFonts in ${filePath}`, readPlist(filePath).UIAppFonts, fontNames);
  }

  const appInfo = readPlist(APP_INFO_PATH);
  yield* compareItems('CFBundleLocalizations', appInfo.CFBundleLocalizations, LANGUAGE_TAGS);
  yield* compareItems(
    `Purpose strings in ${APP_INFO_PATH}`,
    Object.keys(appInfo).filter(key => key.endsWith('UsageDescription')),
    ['NSPhotoLibraryUsageDescription'],
  );
  yield* requireItems(
    PRIVACY_MANIFEST_PATH,
    readPlist(PRIVACY_MANIFEST_PATH).NSPrivacyAccessedAPITypes.map(
      api => api.NSPrivacyAccessedAPIType,
    ),
    ACCESSED_API_CATEGORIES.map(category => `NSPrivacyAccessedAPICategory${category}`),
  );
}
