import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

import { compareItems } from './comparisons.mjs';
import { readJson } from './project-files.mjs';

const CLI_SCRIPT = 'node_modules/react-native/cli.js';

function hasNativeCode(packageName) {
  return readdirSync(`node_modules/${packageName}`).some(name => name.endsWith('.podspec'));
}

/** Every dependency with native code, and no other package, autolinks on both platforms. */
export function* checkAutolinking() {
  const config = JSON.parse(execFileSync(process.execPath, [CLI_SCRIPT, 'config']));
  const nativePackageNames = Object.keys(readJson('package.json').dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );
  for (const platform of ['ios', 'android']) {
    const linkedPackageNames = Object.values(config.dependencies)
      .filter(dependency => dependency.platforms[platform])
      .map(dependency => dependency.name);
    yield* compareItems(`Autolinked on ${platform}`, linkedPackageNames, nativePackageNames);
  }
}
