import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { parse as parsePlist, type PlistObject } from 'plist';

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const INFO_PLIST_PATH = 'ios/Porchnote/Info.plist';
export const XCODE_PROJECT_PATH = 'ios/Porchnote.xcodeproj/project.pbxproj';

const PNG_SIGNATURE = '89504e470d0a1a0a';
const PNG_COLOUR_TYPES_WITH_ALPHA = [4, 6];

export interface PngHeader {
  width: number;
  height: number;
  hasAlpha: boolean;
}

/** Returns an empty string for a missing file, so that a check reports what the file should contain. */
export function readProjectFile(rootDirectory: string, path: string): string {
  const absolutePath = join(rootDirectory, path);
  return existsSync(absolutePath) ? readFileSync(absolutePath, 'utf8') : '';
}

export function listManifestElements(
  rootDirectory: string,
  tagName: string,
): Element[] {
  const manifest = new DOMParser().parseFromString(
    readProjectFile(rootDirectory, ANDROID_MANIFEST_PATH),
    'text/xml',
  );
  return Array.from(manifest.getElementsByTagName(tagName)).filter(
    element => element.getAttribute('tools:node') !== 'remove',
  );
}

export function readInfoPlist(rootDirectory: string): PlistObject {
  return parsePlist(
    readProjectFile(rootDirectory, INFO_PLIST_PATH),
  ) as PlistObject;
}

export function readInfoPlistArray(
  rootDirectory: string,
  key: string,
): unknown[] {
  const value = readInfoPlist(rootDirectory)[key];
  return Array.isArray(value) ? value : [];
}

/** Returns the names of the files that Xcode copies into the app. */
export function listXcodeResources(rootDirectory: string): string[] {
  const project = readProjectFile(rootDirectory, XCODE_PROJECT_PATH);
  return project.match(/\S+(?= in Resources \*\/,)/g) ?? [];
}

/** Returns null if `path` is not a PNG file. */
export function readPngHeader(path: string): PngHeader | null {
  const bytes = existsSync(path) ? readFileSync(path) : null;
  if (bytes?.toString('hex', 0, 8) !== PNG_SIGNATURE) {
    return null;
  }
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: PNG_COLOUR_TYPES_WITH_ALPHA.includes(bytes.readUInt8(25)),
  };
}

/** Returns an error for each of `expectedValues` that the file at `path` lacks. */
export function findMissingValues(
  path: string,
  expectedValues: string[],
  actualValues: unknown[],
): string[] {
  return expectedValues
    .filter(value => !actualValues.includes(value))
    .map(value => `Entry is missing: path="${path}", expected="${value}"`);
}
