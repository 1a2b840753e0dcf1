import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { compareItems, requireItems } from './comparisons.mjs';
import { IOS_DIRECTORIES, listCaptures, readJson, readText } from './project-files.mjs';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const SPEC_PATH = 'src/services/native/specs/NativeLiveActivity.ts';
const ADAPTER_PATH = `${IOS_DIRECTORIES.app}/LiveActivity/LiveActivityModule.mm`;
const CONTROLLER_PATH = `${IOS_DIRECTORIES.app}/LiveActivity/LiveActivityController.swift`;

function generateHeader(headerPath) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stillpour-codegen-'));
  try {
    execFileSync(process.execPath, [CODEGEN_SCRIPT, '-p', '.', '-t', 'ios', '-o', outputDirectory]);
    return readText(path.join(outputDirectory, 'build/generated/ios/ReactCodegen', headerPath));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** The `void` instance methods as selectors with parameter types, without parameter names. */
function listMethodSignatures(objectiveCSource) {
  return listCaptures(objectiveCSource, /^- \(void\)([^;{]+)/gm).map(declaration =>
    declaration.replace(/\)\w+\s*/g, ') ').trim(),
  );
}

/** The Objective-C++ adapter implements the generated protocol and calls the Swift class. */
export function* checkTurboModule() {
  const { name: libraryName, ios } = readJson('package.json').codegenConfig;
  const headerPath = `${libraryName}/${libraryName}.h`;
  const [protocol, protocolName] = /@protocol (\w+).*?@end/s.exec(generateHeader(headerPath));
  const [moduleName] = listCaptures(readText(SPEC_PATH), /<Spec>\('(\w+)'\)/g);
  const adapter = readText(ADAPTER_PATH);

  yield* compareItems(ADAPTER_PATH, listMethodSignatures(adapter), listMethodSignatures(protocol));
  yield* requireItems(ADAPTER_PATH, adapter, [
    `#import <${headerPath}>`,
    `@interface ${ios.modulesProvider[moduleName]} : NSObject <${protocolName}>`,
    `return @"${moduleName}";`,
    `facebook::react::${protocolName}JSI`,
  ]);
  yield* compareItems(
    `@objc methods of ${CONTROLLER_PATH}`,
    listCaptures(readText(CONTROLLER_PATH), /@objc public static func (\w+)/g),
    listCaptures(adapter, /\[LiveActivityController (\w+):/g),
  );
}
