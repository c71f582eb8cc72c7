import { BlockList, isIPv6 } from 'node:net';

import { csrfSync } from 'csrf-sync';
import type { RequestHandler, Response } from 'express';
import { contentSecurityPolicy } from 'helmet';

import type { AdministratorSessionService } from '../../modules/administrators/administratorSessionService.js';
import { generateSecret, hashSecret } from '../../secrets.js';
import { SIGN_IN_PATH } from '../paths.js';
import { readCookie, writeSessionCookie } from './cookies.js';
import { sendErrorPage } from './errorHandler.js';
import { getFormValues, getText } from './forms.js';
import { getPageState } from './pageState.js';

const loopbackAddresses = new BlockList();
loopbackAddresses.addSubnet('127.0.0.0', 8);
loopbackAddresses.addAddress('::1', 'ipv6');

export const restrictContentSources = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    scriptSrc: ["'self'"],
    imgSrc: ["'self'"],
    fontSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

/** Keeps sign-in codes, cookies and hub secrets from crossing a network in clear text. */
export const requireSecureTransport: RequestHandler = (request, response, next) => {
  const address = request.socket.remoteAddress ?? '';
  // A proxy on this host also connects from loopback, but its clients are remote.
  const isLocalClient =
    loopbackAddresses.check(address, isIPv6(address) ? 'ipv6' : 'ipv4') &&
    request.get('x-forwarded-for') === undefined;
  if (request.secure || isLocalClient) next();
  else sendErrorPage(response, 403, 'httpsRequired');
};

/** A visitor gets a random token too, so that the sign-in forms have a CSRF token of their own. */
function issueVisitorToken(response: Response): string {
  const token = generateSecret();
  writeSessionCookie(response, token);
  return token;
}

export function createSessionLoader(sessions: AdministratorSessionService): RequestHandler {
  return (request, response, next) => {
    const token = readCookie(request, 'session') ?? issueVisitorToken(response);
    const page = getPageState(response);
    page.csrfToken = hashSecret(`csrf:${token}`);
    page.administrator = sessions.findSessionAdministrator(token);
    next();
  };
}

export const requireAdministrator: RequestHandler = (_request, response, next) => {
  if (getPageState(response).administrator) next();
  else response.redirect(303, SIGN_IN_PATH);
};

export const { csrfSynchronisedProtection: requireCsrfToken } = csrfSync({
  getTokenFromState: ({ res }) => res && getPageState(res).csrfToken,
  getTokenFromRequest: request => getText(getFormValues(request), 'csrfToken'),
});
