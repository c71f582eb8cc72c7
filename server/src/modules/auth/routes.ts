import { createRoute, type Route } from '../../http/route.js';
import { requireActiveUser } from './activeUser.js';
import { authOperations } from './operations.js';
import type { ProfileService } from './profileService.js';
import type { SessionService } from './sessionService.js';
import type { SignInCodeService } from './signInCodeService.js';

interface Dependencies {
  profiles: ProfileService;
  sessions: SessionService;
  signInCodes: SignInCodeService;
}

export function createAuthRoutes({ profiles, sessions, signInCodes }: Dependencies): Route[] {
  return [
    createRoute(authOperations.requestCode, ({ body: { email, locale }, ipAddress }) => {
      const user = profiles.findUserByEmail(email);
      const recipient = user && { locale: locale ?? user.locale };
      return signInCodes.requestCode({ audience: 'app', email, ipAddress }, recipient);
    }),
    createRoute(authOperations.verifyCode, async ({ body: { email, code }, ipAddress }) => {
      await signInCodes.redeemCode({ audience: 'app', email, ipAddress }, code);
      const { id, role, siteId } = requireActiveUser(profiles.findUserByEmail(email));
      return { token: sessions.createSession(id), role, siteId };
    }),
    createRoute(authOperations.signOut, ({ user, tokenHash }) =>
      sessions.revokeSession({ user, tokenHash })
    ),
    createRoute(authOperations.getMe, ({ user }) => profiles.getProfile(user)),
    createRoute(authOperations.updateMe, ({ user, body }) => profiles.updateProfile(user, body)),
  ];
}
