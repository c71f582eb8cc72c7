import { randomInt } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { signInCodes } from '../../db/schema/accounts.js';
import { DAY_MS, MINUTE_MS } from '../../durations.js';
import { ProblemError } from '../../problem.js';
import { createRateLimit } from '../../rateLimit.js';
import { hashSecret, verifySecret } from '../../secrets.js';
import type { Locale } from '../../translations/locale.js';
import { translateAuth } from './translations.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

interface CodeRequest {
  audience: typeof signInCodes.$inferSelect.audience;
  email: string;
  ipAddress: string;
}

/** One-time codes for the app and the console. A code is valid for one audience only. */
export function createSignInCodeService({ db, clock, mailer, logger }: Context) {
  // A whole office shares one IP address, so this limit is far above the one per address.
  const limitIpAddress = createRateLimit({
    subject: 'sign-in requests from this IP address',
    maxCount: 1000,
    windowMs: 10 * MINUTE_MS,
  });
  const subject = 'codes for this address';
  const limitEmail = createRateLimit({ subject, maxCount: 5, windowMs: 10 * MINUTE_MS });
  const limitEmailDaily = createRateLimit({ subject, maxCount: 30, windowMs: DAY_MS });

  function storeNewCode({ audience, email }: CodeRequest): string {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const values = {
      codeHash: hashSecret(`${email}:${code}`),
      expiresAt: clock.now() + CODE_LIFETIME_MINUTES * MINUTE_MS,
      failedAttemptCount: 0,
    };
    db.insert(signInCodes)
      .values({ audience, email, ...values })
      .onConflictDoUpdate({ target: [signInCodes.audience, signInCodes.email], set: values })
      .run();
    return code;
  }

  function mailNewCode(request: CodeRequest, locale: Locale): Promise<void> {
    const values = { code: storeNewCode(request), minutes: CODE_LIFETIME_MINUTES };
    return mailer.sendMail({
      to: request.email,
      subject: translateAuth(locale, 'subject'),
      text: translateAuth(locale, `${request.audience}Body`, values),
    });
  }

  return {
    /** `recipient` is undefined for an unknown address, which gets no mail. */
    async requestCode(request: CodeRequest, recipient?: { locale: Locale }): Promise<void> {
      await limitIpAddress(request.ipAddress);
      await limitEmail(`${request.audience}:${request.email}`);
      await limitEmailDaily(`${request.audience}:${request.email}`);

      // Connecting for an unknown address too keeps an SMTP outage from revealing who has an account.
      const delivery = recipient
        ? mailNewCode(request, recipient.locale)
        : mailer.verifyConnection();
      await delivery.catch((error: unknown) => {
        logger.error({ err: error }, 'SMTP delivery failed');
        throw new ProblemError('mail_unavailable', 'the SMTP server did not accept the message');
      });
    },

    /** Uses up the code, or throws `invalid_code`. */
    async redeemCode({ audience, email, ipAddress }: CodeRequest, code: string): Promise<void> {
      await limitIpAddress(ipAddress);

      const isRequestedCode = and(eq(signInCodes.audience, audience), eq(signInCodes.email, email));
      const stored = db.select().from(signInCodes).where(isRequestedCode).get();
      if (
        stored &&
        stored.expiresAt > clock.now() &&
        stored.failedAttemptCount < MAX_ATTEMPT_COUNT
      ) {
        if (verifySecret(`${email}:${code}`, stored.codeHash)) {
          db.delete(signInCodes).where(isRequestedCode).run();
          return;
        }
        const failedAttemptCount = stored.failedAttemptCount + 1;
        db.update(signInCodes).set({ failedAttemptCount }).where(isRequestedCode).run();
      }
      throw new ProblemError('invalid_code', 'code is incorrect, expired or already used');
    },
  };
}

export type SignInCodeService = ReturnType<typeof createSignInCodeService>;
