import { randomInt } from 'node:crypto';
import type { DataSource, Repository } from 'typeorm';
import { ApiError } from '../http/apiError.js';
import { computeKeyedHash } from '../keyedHash.js';
import type { Mailer } from '../mail/mailer.js';
import { SignInCode } from './signInCode.entity.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

export class SignInCodeService {
  private readonly repository: Repository<SignInCode>;

  constructor(
    dataSource: DataSource,
    private readonly mailer: Mailer,
    private readonly secret: string,
  ) {
    this.repository = dataSource.getRepository(SignInCode);
  }

  /** Emails a new code. It is stored after sending, so a failed resend leaves the previous code valid. */
  async issueCode(email: string): Promise<void> {
    const code = randomInt(1_000_000).toString().padStart(6, '0');
    try {
      await this.mailer.sendSignInCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
    } catch (cause) {
      throw new ApiError('mail_unavailable', { cause });
    }

    await this.repository.createQueryBuilder().delete().where('expires_at <= now()').execute();
    await this.repository.upsert(
      {
        ...this.computeHashes(email, code),
        attemptCount: 0,
        consumed: false,
        expiresAt: () => `now() + interval '${CODE_LIFETIME_MINUTES} minutes'`,
      },
      ['emailHash'],
    );
  }

  /** Counts the attempt and compares the code in one statement, so concurrent guesses share one limit. */
  async consumeCode(email: string, code: string): Promise<void> {
    const result = await this.repository
      .createQueryBuilder()
      .update()
      .set({ attemptCount: () => 'attempt_count + 1', consumed: () => 'code_hash = :codeHash' })
      .where('email_hash = :emailHash AND NOT consumed AND expires_at > now()')
      .andWhere('attempt_count < :maxAttemptCount')
      .setParameters({ ...this.computeHashes(email, code), maxAttemptCount: MAX_ATTEMPT_COUNT })
      .returning('consumed')
      .execute();

    const [row] = result.raw as Pick<SignInCode, 'consumed'>[];
    if (!row?.consumed) throw new ApiError('invalid_code');
  }

  private computeHashes(email: string, code: string) {
    return {
      emailHash: computeKeyedHash(this.secret, email),
      codeHash: computeKeyedHash(this.secret, `${email}:${code}`),
    };
  }
}
