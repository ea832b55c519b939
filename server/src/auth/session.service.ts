import { createHash, randomBytes } from 'node:crypto';
import { Raw, type DataSource, type Repository } from 'typeorm';
import { Session } from './session.entity.js';

const SESSION_LIFETIME_DAYS = 90;
const TOKEN_BYTE_COUNT = 32;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export class SessionService {
  private readonly repository: Repository<Session>;

  constructor(dataSource: DataSource) {
    this.repository = dataSource.getRepository(Session);
  }

  /** Returns the bearer token of a new session. Only its hash is stored. */
  async createSession(accountId: string): Promise<string> {
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.repository.createQueryBuilder().delete().where('expires_at <= now()').execute();
    await this.repository.insert({
      tokenHash: hashToken(token),
      accountId,
      expiresAt: () => `now() + interval '${SESSION_LIFETIME_DAYS} days'`,
    });
    return token;
  }

  findSession(token: string): Promise<Session | null> {
    return this.repository.findOneBy({
      tokenHash: hashToken(token),
      expiresAt: Raw((column) => `${column} > now()`),
    });
  }

  async deleteSession({ tokenHash }: Session): Promise<void> {
    await this.repository.delete({ tokenHash });
  }
}
