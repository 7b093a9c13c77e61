import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fontFamilies } from '../../src/theme/tokens';
import { ICON_FILES } from '../icons/iconFiles';
import {
  findMissingValues,
  INFO_PLIST_PATH,
  listXcodeResources,
  readInfoPlistArray,
  readPngHeader,
  readProjectFile,
  XCODE_PROJECT_PATH,
} from './projectFiles';

const FONT_FILE_NAMES = Object.values(fontFamilies).map(name => `${name}.ttf`);
const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'android/app/src/main/assets/fonts',
];

export function findFontErrors(rootDirectory: string): string[] {
  return [
    ...FONT_DIRECTORIES.flatMap(path => {
      const directory = join(rootDirectory, path);
      const fileNames = existsSync(directory) ? readdirSync(directory) : [];
      return findMissingValues(path, FONT_FILE_NAMES, fileNames);
    }),
    ...findMissingValues(
      INFO_PLIST_PATH,
      FONT_FILE_NAMES,
      readInfoPlistArray(rootDirectory, 'UIAppFonts'),
    ),
    ...findMissingValues(
      XCODE_PROJECT_PATH,
      FONT_FILE_NAMES,
      listXcodeResources(rootDirectory),
    ),
  ];
}

export function findIconErrors(rootDirectory: string): string[] {
  return ICON_FILES.flatMap(({ path, sizePixels, shape }) => {
    const header = readPngHeader(join(rootDirectory, path));
    if (header?.width !== sizePixels || header.height !== sizePixels) {
      return `Icon is missing or has the wrong size: path="${path}", sizePixels=${sizePixels}`;
    }
    if (shape === 'square' && header.hasAlpha) {
      return `Store icon has an alpha channel: path="${path}"`;
    }
    return [];
  });
}

/** Gradle and the crash reporter read the version from `app.json`, which Xcode cannot do. */
export function findVersionErrors(rootDirectory: string): string[] {
  const { version } = JSON.parse(readProjectFile(rootDirectory, 'app.json'));
  const xcodeVersions =
    readProjectFile(rootDirectory, XCODE_PROJECT_PATH).match(
      /(?<=MARKETING_VERSION = )[^;]+/g,
    ) ?? [];
  return [...new Set(xcodeVersions)]
    .filter(xcodeVersion => xcodeVersion !== version)
    .map(
      xcodeVersion =>
        `Xcode and app.json differ: MARKETING_VERSION="${xcodeVersion}", version="${version}"`,
    );
}
