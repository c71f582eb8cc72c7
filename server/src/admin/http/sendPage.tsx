import type { Response } from 'express';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';

import { PageContext } from '../ui/pageContext.js';
import { getPageState } from './pageState.js';

export const NOTICES = ['created', 'saved', 'deleted', 'restored', 'imported'] as const;

export function sendPage(response: Response, content: VNode): void {
  const html = render(
    <PageContext.Provider value={getPageState(response)}>{content}</PageContext.Provider>
  );
  response.type('html').send(`<!doctype html>${html}`);
}

/** Ends a successful POST, so that reloading the next page does not repeat it. */
export function redirectWithNotice(
  response: Response,
  path: string,
  notice: (typeof NOTICES)[number],
  parameters: Record<string, string> = {}
): void {
  response.redirect(303, `${path}?${new URLSearchParams({ ...parameters, notice }).toString()}`);
}
