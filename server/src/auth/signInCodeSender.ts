import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { createRateLimiter } from '../http/rateLimiter';
import { isRecipientRejected } from '../mail/mailer';
import { generateSignInCode, storeSignInCode } from './signInCodes';
import { renderSignInMail } from './signInMail';

const IP_LIMIT = { name: 'codes_per_ip', maxCount: 100, windowSeconds: 60 * 60 };
const EMAIL_LIMITS = [
  { name: 'codes_per_email', maxCount: 5, windowSeconds: 15 * 60 },
  { name: 'daily_codes_per_email', maxCount: 20, windowSeconds: 24 * 60 * 60 },
];

function convertMailError(error: unknown, email: string): ApiError {
  if (isRecipientRejected(error)) {
    return new ApiError('validation_failed', `The SMTP server rejected email ${email}`, {
      fieldErrors: { email: "We can't send mail to this address. Check the spelling" },
    });
  }
  return new ApiError('mail_unavailable', 'The SMTP server did not accept the mail');
}

export function createSignInCodeSender({ database, logger, mailer }: Dependencies) {
  const ipLimiter = createRateLimiter(database, IP_LIMIT);
  const emailLimiters = EMAIL_LIMITS.map((limit) => createRateLimiter(database, limit));

  return async function sendSignInCode(email: string, ipAddress: string): Promise<void> {
    await ipLimiter.consume(ipAddress);
    for (const limiter of emailLimiters) await limiter.consume(email);

    const code = generateSignInCode();
    try {
      await mailer.sendMail(renderSignInMail(email, code));
    } catch (error) {
      logger.error({ err: error }, 'Sign-in mail failed');
      // Retries during an SMTP outage must not lock the user out afterwards.
      for (const limiter of emailLimiters) await limiter.refund(email);
      throw convertMailError(error, email);
    }
    // Stored last, so that a failed resend leaves the earlier code valid.
    await storeSignInCode(database, email, code);
  };
}
