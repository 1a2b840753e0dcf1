import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SCRIPT_PATH = path.join(PROJECT_DIRECTORY, 'scripts/check-native/index.mjs');
const PBXPROJ = 'ios/Stillpour.xcodeproj/project.pbxproj';
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const CHECKED_PATHS = [
  'android/app/build.gradle',
  'android/app/src',
  'android/gradle.properties',
  'assets',
  'Gemfile',
  'ios/Podfile',
  'ios/Shared',
  'ios/Stillpour',
  'ios/StillpourWidget',
  'package.json',
  'src/domain/recipe.ts',
  'src/services/native',
  PBXPROJ,
];

let copyDirectory: string;

function resolveCopy(filePath: string) {
  return path.join(copyDirectory, filePath);
}

function replaceText(filePath: string, pattern: string | RegExp, replacement: string) {
  const text = readFileSync(resolveCopy(filePath), 'utf8');
  writeFileSync(resolveCopy(filePath), text.replace(pattern, replacement));
}

function expectFailure(checkName: string, expectedMessage: string) {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--liftoff-only', SCRIPT_PATH, checkName],
    { cwd: copyDirectory, encoding: 'utf8' },
  );
  expect(stdout).toContain(expectedMessage);
  expect(status).toBe(1);
}

beforeEach(() => {
  copyDirectory = mkdtempSync(path.join(tmpdir(), 'stillpour-check-'));
  for (const filePath of CHECKED_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, filePath), resolveCopy(filePath), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), resolveCopy('node_modules'));
});

afterEach(() => rmSync(copyDirectory, { recursive: true }));

describe('check:native', () => {
  it('reports a Swift syntax error', () => {
    replaceText('ios/StillpourWidget/AppMark.swift', '.resizable()', '.resizable(');

    expectFailure('syntax', 'AppMark.swift');
  });

  it('reports malformed XML', () => {
    replaceText(MANIFEST, '</activity>', '');

    expectFailure('syntax', MANIFEST);
  });

  it('reports a spec method that the Objective-C++ adapter lacks', () => {
    replaceText('src/services/native/specs/NativeLiveActivity.ts', 'endActivity', 'stopActivity');

    expectFailure('turbo-module', 'missing stopActivity:');
  });

  it('reports a payload field whose Swift type differs', () => {
    replaceText('ios/Shared/ActivityPayload.swift', 'barLabel: String?', 'barLabel: String');

    expectFailure('activity-payload', 'missing ActivityStep.barLabel: String?');
  });

  it('reports a step tone that Swift cannot decode', () => {
    replaceText('ios/Shared/ActivityPayload.swift', 'case action', '');

    expectFailure('activity-payload', 'missing action');
  });

  it('reports a project reference to a deleted file', () => {
    rmSync(resolveCopy('ios/Stillpour/SceneDelegate.swift'));

    expectFailure('xcode-project', 'missing file ios/Stillpour/SceneDelegate.swift');
  });

  it('reports a project reference to an undefined object', () => {
    replaceText(PBXPROJ, /.*path = AppMark\.swift.*\n/, '');

    expectFailure('xcode-project', 'undefined object');
  });

  it('reports a shared source that is not in the widget target', () => {
    writeFileSync(resolveCopy('ios/Shared/Added.swift'), '');

    expectFailure('xcode-project', 'Sources of StillpourWidget: missing ios/Shared/Added.swift');
  });

  it('reports a sound that is not in the app target', () => {
    replaceText(PBXPROJ, /.*chime_done\.wav in Resources \*\/,\n/, '');

    expectFailure('xcode-project', 'Resources of Stillpour: missing assets/sounds/chime_done.wav');
  });

  it('reports a widget that is not embedded', () => {
    replaceText(PBXPROJ, /.*appex in Embed Foundation Extensions \*\/,\n/, '');

    expectFailure('xcode-project', 'Embedded products: missing StillpourWidget.appex');
  });

  it.each(['xcode-project', 'android-project'])('reports an outdated version in %s', checkName => {
    replaceText('package.json', /"version": "[^"]+"/, '"version": "99.0.0"');

    expectFailure(checkName, '99.0.0');
  });

  it('reports a missing Info.plist key', () => {
    replaceText('ios/Stillpour/Info.plist', 'NSSupportsLiveActivities', 'NSSupportsLiveActivity');

    expectFailure('property-lists', 'NSSupportsLiveActivities');
  });

  it('reports a font that the widget does not register', () => {
    replaceText('ios/StillpourWidget/Info.plist', '<string>Figtree-Bold.ttf</string>', '');

    expectFailure('property-lists', 'missing Figtree-Bold.ttf');
  });

  it('reports an Android permission that the app does not use', () => {
    replaceText(MANIFEST, 'permission.VIBRATE', 'permission.CAMERA');

    expectFailure('android-project', 'unexpected android.permission.CAMERA');
  });

  it('reports a manifest that leaves predictive back enabled', () => {
    replaceText(MANIFEST, 'android:enableOnBackInvokedCallback="false"', '');

    expectFailure('android-project', 'android:enableOnBackInvokedCallback');
  });

  it('reports a chime without a sound file', () => {
    rmSync(resolveCopy('assets/sounds/chime_stop.wav'));

    expectFailure('resources', 'missing assets/sounds/chime_stop.wav');
  });

  it('reports a status icon without a drawable', () => {
    replaceText('src/services/native/nativeResources.json', 'ic_stat_brew', 'ic_stat_cup');

    expectFailure('resources', 'missing drawable/ic_stat_cup');
  });

  it('reports a native library that does not autolink', () => {
    const config = { dependencies: { 'react-native-sound': { platforms: { android: null } } } };
    writeFileSync(
      resolveCopy('react-native.config.js'),
      `module.exports = ${JSON.stringify(config)}`,
    );

    expectFailure('autolinking', 'Autolinked on android: missing react-native-sound');
  });
});
