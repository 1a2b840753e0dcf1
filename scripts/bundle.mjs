// Builds both release bundles, compiles them to Hermes bytecode and checks their size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 5_500_000;

const HERMESC_BY_HOST = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_HOST[process.platform],
);
const HERMESC_FLAGS = ['-O', '-w', '-output-source-map', '-emit-binary'];
const METRO_COMMAND = [
  'node_modules/react-native/cli.js',
  'bundle',
  '--dev=false',
  '--entry-file=index.js',
];

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { stdio: ['ignore', 'ignore', 'inherit'] });
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand(process.execPath, [
    ...METRO_COMMAND,
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  runCommand(HERMESC_PATH, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);

  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${formatMegabytes(statSync(bundlePath).size)} JavaScript, ${formatMegabytes(bytecodeBytes)} bytecode`,
  );
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    console.error(`${bytecodePath} exceeds the limit of ${formatMegabytes(MAX_BYTECODE_BYTES)}`);
    process.exitCode = 1;
  }
}
