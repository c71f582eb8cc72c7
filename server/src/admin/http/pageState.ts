import type { Request, RequestHandler, Response } from 'express';

import type { Administrator } from '../../db/schema/administrators.js';
import type { Site } from '../../modules/sites/schemas.js';
import { type Locale, LOCALES, localeSchema } from '../../translations/locale.js';
import { readCookie, writeLocaleCookie } from './cookies.js';

/** What every page knows about its request. Middleware fills in the optional fields. */
export interface PageState {
  locale: Locale;
  path: string;
  query: URLSearchParams;
  csrfToken?: string;
  administrator?: Administrator;
  site?: Site;
}

export function getPageState(response: Response): PageState {
  return response.locals.page as PageState;
}

/** Returns the site in the URL, for a page that is mounted under /sites/:siteId. */
export function requireSite({ site, path }: PageState): Site {
  if (!site) throw new Error(`path ${path} is not under a site`);
  return site;
}

/** Returns the current URL with query parameters replaced, and without one-time parameters. */
export function changeQuery({ path, query }: PageState, changes: Record<string, string>): string {
  const { notice, count, lang, ...retained } = Object.fromEntries(query);
  return `${path}?${new URLSearchParams({ ...retained, ...changes }).toString()}`;
}

function chooseLocale(request: Request, response: Response): Locale {
  const { data: chosenLocale } = localeSchema.safeParse(request.query.lang);
  if (chosenLocale) {
    writeLocaleCookie(response, chosenLocale);
    return chosenLocale;
  }
  const preferredLocale = readCookie(request, 'locale') ?? request.acceptsLanguages(...LOCALES);
  return localeSchema.catch('en').parse(preferredLocale);
}

export const initializePageState: RequestHandler = (request, response, next) => {
  const { pathname, searchParams } = new URL(request.originalUrl, 'http://localhost');
  response.locals.page = {
    locale: chooseLocale(request, response),
    path: pathname.replace(/\/$/, ''),
    query: searchParams,
  } satisfies PageState;
  response.set('cache-control', 'no-store');
  next();
};
