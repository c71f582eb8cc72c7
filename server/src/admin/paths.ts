export const CONSOLE_PATH = '/admin';
export const ASSETS_PATH = `${CONSOLE_PATH}/assets`;
export const SIGN_IN_PATH = `${CONSOLE_PATH}/sign-in`;
export const SIGN_OUT_PATH = `${CONSOLE_PATH}/sign-out`;
export const SITES_PATH = `${CONSOLE_PATH}/sites`;
export const ALL_ACCOUNTS_PATH = `${CONSOLE_PATH}/accounts`;

/** `getSitePath(id, 'spaces/new')` is `/admin/sites/<id>/spaces/new`. */
export function getSitePath(siteId: string, subpath = 'overview'): string {
  return `${SITES_PATH}/${siteId}/${subpath}`;
}
