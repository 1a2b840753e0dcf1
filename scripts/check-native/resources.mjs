import path from 'node:path';

import { compareItems, requireItems } from './comparisons.mjs';
import {
  ANDROID_RESOURCE_DIRECTORY,
  ANDROID_SOURCE_DIRECTORY,
  IOS_DIRECTORIES,
  listCaptures,
  listFontPaths,
  listPaths,
  readJson,
  readPlist,
  readText,
  readXml,
} from './project-files.mjs';

/** The resources that `filePath` defines, each as `type/name`. */
function listDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${path.parse(filePath).name}`];
  }
  return Object.entries(readXml(filePath)).flatMap(([tagName, elements]) =>
    elements.map(element => `${tagName}/${element.name}`),
  );
}

function* checkAndroidResources(statusIcon) {
  const definedResources = listPaths([ANDROID_RESOURCE_DIRECTORY], ['.xml', '.png']).flatMap(
    listDefinedResources,
  );
  // AppCompat defines the resources whose names start with abc_.
  const referencedResources = listPaths([ANDROID_SOURCE_DIRECTORY], ['.xml']).flatMap(filePath =>
    listCaptures(readText(filePath), /@(\w+\/(?!abc_)\w+)/g),
  );
  yield* requireItems(ANDROID_RESOURCE_DIRECTORY, definedResources, [
    `drawable/${statusIcon}`,
    ...referencedResources,
  ]);
}

function* checkAssetCatalogs() {
  for (const filePath of listPaths(Object.values(IOS_DIRECTORIES), ['set/Contents.json'])) {
    const directory = path.dirname(filePath);
    const { images = [] } = readJson(filePath);
    yield* compareItems(
      'Asset catalog images',
      listPaths([directory], ['.png']),
      images.filter(image => image.filename).map(image => path.join(directory, image.filename)),
    );
  }
}

function* checkWidgetResources(activityUrl) {
  const source = listPaths([IOS_DIRECTORIES.widget], ['.swift']).map(readText).join('\n');
  const getName = filePath => path.parse(filePath).name;
  yield* requireItems(
    'Widget fonts',
    listFontPaths().map(getName),
    listCaptures(source, /Font\.custom\("([^"]+)"/g),
  );
  yield* requireItems(
    'Widget images',
    listPaths([IOS_DIRECTORIES.widget], ['.imageset']).map(getName),
    listCaptures(source, /Image\((?:decorative: )?"([^"]+)"/g),
  );
  yield* requireItems('Widget URL', source, [`URL(string: "${activityUrl}")`]);
  yield* requireItems(
    'CFBundleURLSchemes',
    readPlist(`${IOS_DIRECTORIES.app}/Info.plist`).CFBundleURLTypes[0].CFBundleURLSchemes,
    [activityUrl.split(':')[0]],
  );
}

/** Every sound, image, font and URL scheme that the adapters or the native code name exists. */
export function* checkResources() {
  const { chimeSounds, statusIcon, activityUrl } = readJson(
    'src/services/native/nativeResources.json',
  );
  yield* compareItems(
    'Sounds',
    listPaths(['assets/sounds'], ['.wav']),
    Object.values(chimeSounds).map(name => `assets/sounds/${name}.wav`),
  );
  yield* checkAndroidResources(statusIcon);
  yield* checkAssetCatalogs();
  yield* checkWidgetResources(activityUrl);
}
