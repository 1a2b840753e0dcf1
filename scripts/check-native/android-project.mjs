import { compareItems, compareValues, requireItems } from './comparisons.mjs';
import {
  ANDROID_RESOURCE_DIRECTORY,
  ANDROID_SOURCE_DIRECTORY,
  LANGUAGE_TAGS,
  readJson,
  readText,
  readXml,
} from './project-files.mjs';

const MAIN_MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const RELEASE_MANIFEST_PATH = `${ANDROID_SOURCE_DIRECTORY}/release/AndroidManifest.xml`;
const LOCALES_PATH = `${ANDROID_RESOURCE_DIRECTORY}/xml/locales_config.xml`;
const BUILD_SCRIPT_PATH = 'android/app/build.gradle';
const PROPERTIES_PATH = 'android/gradle.properties';

const REQUESTED_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

function listNames(elements = []) {
  return elements.map(element => element['android:name']);
}

function isRemoval(element) {
  return element['tools:node'] === 'remove';
}

function* checkMainManifest() {
  const manifest = readXml(MAIN_MANIFEST_PATH);
  const [application] = manifest.application;
  const [activity] = application.activity;
  const requests = manifest['uses-permission'].filter(element => !isRemoval(element));
  yield* compareItems(MAIN_MANIFEST_PATH, listNames(requests), REQUESTED_PERMISSIONS);

  const expectedAttributes = [
    [application, 'android:allowBackup', 'false'],
    [application, 'android:enableOnBackInvokedCallback', 'false'],
    [application, 'android:localeConfig', '@xml/locales_config'],
    [activity, 'android:screenOrientation', 'portrait'],
    [activity, 'android:theme', '@style/BootTheme'],
  ];
  for (const [element, name, expected] of expectedAttributes) {
    yield* compareValues(`${name} in ${MAIN_MANIFEST_PATH}`, element[name], expected);
  }
}

/** The manifests and Gradle files hold the required permissions, languages and version. */
export function* checkAndroidProject() {
  yield* checkMainManifest();
  yield* requireItems(
    `Removed permissions in ${RELEASE_MANIFEST_PATH}`,
    listNames(readXml(RELEASE_MANIFEST_PATH)['uses-permission']?.filter(isRemoval)),
    ['android.permission.INTERNET'],
  );
  yield* compareItems(LOCALES_PATH, listNames(readXml(LOCALES_PATH).locale), LANGUAGE_TAGS);
  yield* requireItems(PROPERTIES_PATH, readText(PROPERTIES_PATH), ['edgeToEdgeEnabled=true']);
  yield* requireItems(BUILD_SCRIPT_PATH, readText(BUILD_SCRIPT_PATH), [
    `versionName "${readJson('package.json').version}"`,
    'exclude group: "com.android.installreferrer"',
    'dependsOn syncSharedAssets',
  ]);
}
