import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_DIRECTORIES,
  listPaths,
  readJson,
  readText,
  readXml,
} from './project-files.mjs';
import { createParser } from './syntax-tree.mjs';

const XML_SUFFIXES = ['.xml', '.storyboard', '.plist', '.entitlements', '.xcprivacy'];

function listNativePaths(suffixes) {
  return listPaths([...Object.values(IOS_DIRECTORIES), ANDROID_SOURCE_DIRECTORY], suffixes);
}

function findInnermostError(node) {
  const child = node.children.find(candidate => candidate.hasError);
  return child ? findInnermostError(child) : node;
}

async function* checkSourceFiles(grammarName, filePaths) {
  const parser = await createParser(grammarName);
  for (const filePath of filePaths) {
    const { rootNode } = parser.parse(readText(filePath));
    if (rootNode.hasError) {
      yield `${filePath}:${findInnermostError(rootNode).startPosition.row + 1}: syntax error`;
    }
  }
}

function* checkDataFiles(readFile, filePaths) {
  for (const filePath of filePaths) {
    try {
      readFile(filePath);
    } catch (error) {
      yield `${filePath}: ${error.message}`;
    }
  }
}

/** Every Swift, Kotlin, Ruby, XML and JSON file of the native projects parses. */
export async function* checkSyntax() {
  yield* checkSourceFiles('swift', listNativePaths(['.swift']));
  yield* checkSourceFiles('kotlin', listNativePaths(['.kt']));
  yield* checkSourceFiles('ruby', ['Gemfile', 'ios/Podfile']);
  yield* checkDataFiles(readXml, listNativePaths(XML_SUFFIXES));
  yield* checkDataFiles(readJson, listNativePaths(['.json', '.xcstrings']));
}
