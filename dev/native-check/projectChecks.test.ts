import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { PROJECT_CHECKS } from './projectChecks';
import {
  ANDROID_MANIFEST_PATH,
  INFO_PLIST_PATH,
  XCODE_PROJECT_PATH,
} from './projectFiles';

const PROJECT_PATHS = [
  'android/app/src',
  'app.json',
  'ios/Podfile',
  'ios/Porchnote',
  'src/assets',
  XCODE_PROJECT_PATH,
];
const APP_ICON_PATH =
  'ios/Porchnote/Images.xcassets/AppIcon.appiconset/AppIcon.png';

let rootDirectory: string;

function findErrors() {
  return Object.values(PROJECT_CHECKS).flatMap(check => check(rootDirectory));
}

function writeProjectFile(path: string, content: string | Buffer) {
  mkdirSync(dirname(join(rootDirectory, path)), { recursive: true });
  writeFileSync(join(rootDirectory, path), content);
}

function replaceText(path: string, text: string | RegExp, replacement = '') {
  const content = readFileSync(join(rootDirectory, path), 'utf8');
  writeProjectFile(path, content.replace(text, replacement));
}

/** Writes only the header of an RGBA image, which is all that the checks read. */
function writePng(path: string, sizePixels: number) {
  const header = readFileSync(APP_ICON_PATH).subarray(0, 33);
  header.writeUInt32BE(sizePixels, 16);
  header.writeUInt32BE(sizePixels, 20);
  header.writeUInt8(6, 25);
  writeProjectFile(path, header);
}

function writeTileset(zoomLevels: number[], attribution = '© County GIS') {
  writeProjectFile(
    'assets/map-tiles/tileset.json',
    JSON.stringify({ zoomLevels, attribution }),
  );
}

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'porchnote-project-'));
  for (const path of PROJECT_PATHS) {
    cpSync(path, join(rootDirectory, path), { recursive: true });
  }
  writeTileset([]);
});

afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('accepts the project', () => {
  expect(findErrors()).toEqual([]);
});

test.each([
  [ANDROID_MANIFEST_PATH, 'android.permission.CAMERA'],
  [ANDROID_MANIFEST_PATH, 'android.permission.ACCESS_FINE_LOCATION'],
  [ANDROID_MANIFEST_PATH, 'geo'],
  [INFO_PLIST_PATH, 'Inter-Bold.ttf'],
  [INFO_PLIST_PATH, 'maps'],
  ['ios/Porchnote/es.lproj/InfoPlist.strings', 'NSCameraUsageDescription'],
  ['ios/Podfile', 'LocationWhenInUse'],
])('rejects %s without %s', (path, entry) => {
  replaceText(path, entry);

  expect(findErrors()).toEqual([
    `Entry is missing: path="${path}", expected="${entry}"`,
  ]);
});

test('rejects an empty usage description', () => {
  replaceText(INFO_PLIST_PATH, /Porchnote uses the camera[^<]*/);

  expect(findErrors()).toEqual([expect.stringContaining('NSCameraUsage')]);
});

test('rejects Android backups', () => {
  replaceText(ANDROID_MANIFEST_PATH, 'Backup="false"', 'Backup="true"');

  expect(findErrors()).toEqual([expect.stringContaining('allowBackup')]);
});

test.each(['Inter-Medium.ttf', 'PrivacyInfo.xcprivacy', 'map-tiles'])(
  'rejects an Xcode project that does not copy %s',
  name => {
    replaceText(XCODE_PROJECT_PATH, `/* ${name} in Resources */,`);

    expect(findErrors()).toEqual([expect.stringContaining(name)]);
  },
);

test('rejects a missing font file', () => {
  rmSync(
    join(rootDirectory, 'android/app/src/main/assets/fonts/Inter-Bold.ttf'),
  );

  expect(findErrors()).toEqual([expect.stringContaining('Inter-Bold.ttf')]);
});

test.each([
  APP_ICON_PATH,
  'android/app/src/main/res/mipmap-xhdpi/ic_launcher_foreground.png',
])('rejects the missing icon %s', path => {
  rmSync(join(rootDirectory, path));

  expect(findErrors()).toEqual([expect.stringContaining(path)]);
});

test('rejects an icon of the wrong size', () => {
  writePng(APP_ICON_PATH, 512);

  expect(findErrors()).toEqual([expect.stringContaining('sizePixels=1024')]);
});

test('rejects a store icon with an alpha channel', () => {
  writePng(APP_ICON_PATH, 1024);

  expect(findErrors()).toEqual([expect.stringContaining('alpha channel')]);
});

test('rejects a version that differs between the platforms', () => {
  writeProjectFile('app.json', JSON.stringify({ version: '0.0.1' }));

  expect(findErrors()).toEqual([expect.stringContaining('version="0.0.1"')]);
});

describe('map tiles', () => {
  beforeEach(() => {
    writePng('assets/map-tiles/16/19536/24384.png', 256);
    writePng('assets/map-tiles/17/39072/48769.png', 256);
    writeTileset([16, 17]);
  });

  test('accepts tiles that tileset.json describes', () => {
    expect(findErrors()).toEqual([]);
  });

  test('names the zoom levels that tileset.json must list', () => {
    writeTileset([]);

    expect(findErrors()).toEqual([expect.stringContaining('expected=[16,17]')]);
  });

  test('rejects tiles without an attribution', () => {
    writeTileset([16, 17], ' ');

    expect(findErrors()).toEqual([expect.stringContaining('attribution')]);
  });

  test.each([
    ['17/39072/48770.png', 512],
    ['17_39072_48770.png', 256],
  ])('rejects the tile %s of %i pixels', (path, sizePixels) => {
    writePng(`assets/map-tiles/${path}`, sizePixels);

    expect(findErrors()).toEqual([expect.stringContaining(path)]);
  });
});
