import {
  ANDROID_MANIFEST_PATH,
  findMissingValues,
  INFO_PLIST_PATH,
  listManifestElements,
  listXcodeResources,
  readInfoPlist,
  readInfoPlistArray,
  readProjectFile,
  XCODE_PROJECT_PATH,
} from './projectFiles';

const ANDROID_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
];

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // The app requests neither, but App Store Connect requires them because libraries link the APIs.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const IOS_PERMISSION_HANDLERS = ['Camera', 'LocationWhenInUse'];
const PODFILE_PATH = 'ios/Podfile';
const USAGE_TEXT_PATHS = ['en', 'es'].map(
  language => `ios/Porchnote/${language}.lproj/InfoPlist.strings`,
);

const ANDROID_PRIVACY_ATTRIBUTES = [
  'android:allowBackup=false',
  'android:dataExtractionRules=@xml/data_extraction_rules',
  'android:usesCleartextTraffic=${usesCleartextTraffic}',
];

export function findPermissionErrors(rootDirectory: string): string[] {
  const infoPlist = readInfoPlist(rootDirectory);
  const handlerSetup = readProjectFile(rootDirectory, PODFILE_PATH).match(
    /^setup_permissions\([^)]*\)/m,
  );
  return [
    ...findMissingValues(
      ANDROID_MANIFEST_PATH,
      ANDROID_PERMISSIONS,
      listManifestElements(rootDirectory, 'uses-permission').map(element =>
        element.getAttribute('android:name'),
      ),
    ),
    ...findMissingValues(
      INFO_PLIST_PATH,
      IOS_USAGE_KEYS,
      Object.keys(infoPlist).filter(key => infoPlist[key]),
    ),
    ...USAGE_TEXT_PATHS.flatMap(path =>
      findMissingValues(
        path,
        IOS_USAGE_KEYS,
        readProjectFile(rootDirectory, path).match(/\w+(?=" = ".+";)/g) ?? [],
      ),
    ),
    ...findMissingValues(
      XCODE_PROJECT_PATH,
      ['InfoPlist.strings'],
      listXcodeResources(rootDirectory),
    ),
    ...findMissingValues(
      PODFILE_PATH,
      IOS_PERMISSION_HANDLERS,
      handlerSetup?.[0].match(/\w+/g) ?? [],
    ),
  ];
}

export function findLinkQueryErrors(rootDirectory: string): string[] {
  return [
    ...findMissingValues(
      ANDROID_MANIFEST_PATH,
      ['geo', 'tel'],
      listManifestElements(rootDirectory, 'data').map(element =>
        element.getAttribute('android:scheme'),
      ),
    ),
    ...findMissingValues(
      INFO_PLIST_PATH,
      ['maps', 'tel'],
      readInfoPlistArray(rootDirectory, 'LSApplicationQueriesSchemes'),
    ),
  ];
}

export function findPrivacyErrors(rootDirectory: string): string[] {
  return [
    ...findMissingValues(
      ANDROID_MANIFEST_PATH,
      ANDROID_PRIVACY_ATTRIBUTES,
      listManifestElements(rootDirectory, 'application')
        .flatMap(element => Array.from(element.attributes))
        .map(({ name, value }) => `${name}=${value}`),
    ),
    ...findMissingValues(
      XCODE_PROJECT_PATH,
      ['PrivacyInfo.xcprivacy'],
      listXcodeResources(rootDirectory),
    ),
  ];
}
