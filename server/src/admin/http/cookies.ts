import type { CookieOptions, Request, Response } from 'express';

import { DAY_MS } from '../../durations.js';
import { CONSOLE_SESSION_LIFETIME_MS } from '../../modules/administrators/administratorSessionService.js';
import type { Locale } from '../../translations/locale.js';
import { CONSOLE_PATH } from '../paths.js';

const COOKIE_NAMES = { session: 'mildair_session', locale: 'mildair_locale' };

function createCookieOptions(response: Response, maxAge: number): CookieOptions {
  return {
    path: CONSOLE_PATH,
    httpOnly: true,
    sameSite: 'lax',
    secure: response.req.secure,
    maxAge,
  };
}

export function readCookie(request: Request, name: keyof typeof COOKIE_NAMES): string | undefined {
  const value: unknown = request.cookies[COOKIE_NAMES[name]];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

export function writeSessionCookie(response: Response, token: string): void {
  const options = createCookieOptions(response, CONSOLE_SESSION_LIFETIME_MS);
  response.cookie(COOKIE_NAMES.session, token, options);
}

export function writeLocaleCookie(response: Response, locale: Locale): void {
  response.cookie(COOKIE_NAMES.locale, locale, createCookieOptions(response, 365 * DAY_MS));
}
