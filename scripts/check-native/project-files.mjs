import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

/** The BCP 47 tags that both native projects declare. */
export const LANGUAGE_TAGS = ['en', 'es', 'de', 'fr', 'pt-BR'];

export const IOS_DIRECTORIES = {
  app: 'ios/Stillpour',
  widget: 'ios/StillpourWidget',
  shared: 'ios/Shared',
};
export const ANDROID_SOURCE_DIRECTORY = 'android/app/src';
export const ANDROID_RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/main/res`;

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

export function readPlist(filePath) {
  return parsePlist(readText(filePath));
}

/** Returns the root element. Attributes are strings, and child elements are arrays by tag name. */
export function readXml(filePath) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
    isArray: (_tagName, _tagPath, _isLeaf, isAttribute) => !isAttribute,
  });
  const shouldValidate = true;
  const [[rootElement]] = Object.values(parser.parse(readText(filePath), shouldValidate));
  return rootElement;
}

/** The paths under `directories`, at any depth, that end with one of `suffixes`. */
export function listPaths(directories, suffixes) {
  return directories.flatMap(directory =>
    readdirSync(directory, { recursive: true })
      .filter(relativePath => suffixes.some(suffix => relativePath.endsWith(suffix)))
      .map(relativePath => path.join(directory, relativePath)),
  );
}

export function listFontPaths() {
  return listPaths(['assets/fonts'], ['.ttf']);
}

/** The first capture group of each match of the global `pattern`. */
export function listCaptures(source, pattern) {
  return Array.from(source.matchAll(pattern), match => match[1]);
}
