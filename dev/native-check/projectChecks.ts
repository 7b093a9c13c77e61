import {
  findFontErrors,
  findIconErrors,
  findVersionErrors,
} from './assetChecks';
import {
  findLinkQueryErrors,
  findPermissionErrors,
  findPrivacyErrors,
} from './permissionChecks';
import { findTileErrors } from './tileChecks';

/** Each check reads the project in `rootDirectory` and returns its errors. */
export const PROJECT_CHECKS: Record<
  string,
  (rootDirectory: string) => string[]
> = {
  permissions: findPermissionErrors,
  'link queries': findLinkQueryErrors,
  'privacy settings': findPrivacyErrors,
  fonts: findFontErrors,
  icons: findIconErrors,
  version: findVersionErrors,
  'map tiles': findTileErrors,
};
