import { existsSync } from 'node:fs';

import { compareItems, compareValues } from './comparisons.mjs';
import { PBXPROJ_PATH, XcodeProject } from './pbxproj.mjs';
import { IOS_DIRECTORIES, listFontPaths, listPaths, readJson } from './project-files.mjs';

const SOURCE_SUFFIXES = ['.swift', '.m', '.mm'];
const RESOURCE_SUFFIXES = ['.xcassets', '.storyboard', '.xcprivacy', '.xcstrings'];
const PLUGINS_SUBFOLDER_SPEC = 13;

function* checkMembership(project, target, directory, sharedAssetPaths) {
  yield* compareItems(
    `Sources of ${target.name}`,
    project.listPhaseFiles(target, 'PBXSourcesBuildPhase'),
    listPaths([directory, IOS_DIRECTORIES.shared], SOURCE_SUFFIXES),
  );
  yield* compareItems(
    `Resources of ${target.name}`,
    project.listPhaseFiles(target, 'PBXResourcesBuildPhase'),
    [...listPaths([directory], RESOURCE_SUFFIXES), ...sharedAssetPaths],
  );
}

function* checkEmbedding(project, app, widget) {
  const phases = project.listPhases(app);
  // After the script phases, the embed phase causes a dependency cycle.
  const embedPhase = phases[phases.findIndex(phase => phase.isa === 'PBXResourcesBuildPhase') + 1];
  yield* compareValues(
    'dstSubfolderSpec of the phase after Resources',
    Number(embedPhase.dstSubfolderSpec),
    PLUGINS_SUBFOLDER_SPEC,
  );
  yield* compareItems('Embedded products', project.listPhaseFiles(app, 'PBXCopyFilesBuildPhase'), [
    `${widget.name}.appex`,
  ]);
  yield* compareItems('Target dependencies', project.listDependencyNames(app), [widget.name]);
  yield* compareValues(
    `productType of ${widget.name}`,
    widget.productType,
    'com.apple.product-type.app-extension',
  );
}

function* compareSettings(subject, settings, expectedSettings) {
  for (const [name, expected] of Object.entries(expectedSettings)) {
    yield* compareValues(`${name} of ${subject}`, settings[name], expected);
  }
}

function* checkBuildSettings(project, app, widget, configurationName) {
  const appSettings = project.getBuildSettings(app, configurationName);
  const widgetSettings = project.getBuildSettings(widget, configurationName);
  yield* compareSettings(`${app.name} (${configurationName})`, appSettings, {
    MARKETING_VERSION: readJson('package.json').version,
    INFOPLIST_FILE: 'Stillpour/Info.plist',
    CODE_SIGN_ENTITLEMENTS: 'Stillpour/Stillpour.entitlements',
  });
  yield* compareSettings(`${widget.name} (${configurationName})`, widgetSettings, {
    MARKETING_VERSION: appSettings.MARKETING_VERSION,
    CURRENT_PROJECT_VERSION: appSettings.CURRENT_PROJECT_VERSION,
    IPHONEOS_DEPLOYMENT_TARGET: appSettings.IPHONEOS_DEPLOYMENT_TARGET,
    PRODUCT_BUNDLE_IDENTIFIER: `${appSettings.PRODUCT_BUNDLE_IDENTIFIER}.widget`,
    INFOPLIST_FILE: 'StillpourWidget/Info.plist',
    GENERATE_INFOPLIST_FILE: 'YES',
    SKIP_INSTALL: 'YES',
  });
}

/** Every referenced file exists, every file is in the right target, and the widget is embedded. */
export function* checkXcodeProject() {
  const project = new XcodeProject();
  for (const id of project.listDanglingIds()) {
    yield `${PBXPROJ_PATH} refers to the undefined object ${id}`;
  }
  for (const filePath of project.listFilePaths().filter(candidate => !existsSync(candidate))) {
    yield `${PBXPROJ_PATH} refers to the missing file ${filePath}`;
  }

  const app = project.getTarget('Stillpour');
  const widget = project.getTarget('StillpourWidget');
  const appAssetPaths = listPaths(['assets'], ['.ttf', '.txt', '.wav']);
  yield* checkMembership(project, app, IOS_DIRECTORIES.app, appAssetPaths);
  yield* checkMembership(project, widget, IOS_DIRECTORIES.widget, listFontPaths());
  yield* checkEmbedding(project, app, widget);
  yield* checkBuildSettings(project, app, widget, 'Debug');
  yield* checkBuildSettings(project, app, widget, 'Release');
}
