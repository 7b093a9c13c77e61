/** `square` is opaque, `circle` has transparent corners, and `mark` has no background. */
export type IconShape = 'square' | 'circle' | 'mark';

export interface IconFile {
  path: string;
  sizePixels: number;
  shape: IconShape;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Porchnote/Images.xcassets';

const SCALES_BY_DENSITY = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** The size of the logo in `LaunchView`, which replaces the launch screen. */
const LAUNCH_LOGO_SIZE = 96;

export const ICON_FILES: IconFile[] = [
  ...Object.entries(SCALES_BY_DENSITY).flatMap(
    ([density, scale]): IconFile[] => [
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        sizePixels: 48 * scale,
        shape: 'circle',
      },
      {
        path: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
        sizePixels: 108 * scale,
        shape: 'mark',
      },
      {
        path: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
        sizePixels: LAUNCH_LOGO_SIZE * scale,
        shape: 'circle',
      },
    ],
  ),
  {
    path: 'android/app/src/main/ic_launcher-playstore.png',
    sizePixels: 512,
    shape: 'square',
  },
  // Xcode derives every other size from this one.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    shape: 'square',
  },
  ...[1, 2, 3].map((scale): IconFile => ({
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePixels: LAUNCH_LOGO_SIZE * scale,
    shape: 'circle',
  })),
];
