import { QueryFailedError, type DataSource, type Repository } from 'typeorm';
import { ApiError } from '../http/apiError.js';
import type { SharePayload } from './share.schemas.js';
import { REVOKED_STATE, SharedSnapshot } from './sharedSnapshot.entity.js';
import { generateShareId } from './shareLink.js';

const FOREIGN_KEY_VIOLATION = '23503';

export interface PublicShare extends Pick<SharedSnapshot, 'version' | 'updatedAt'> {
  /** The payload as stored JSON text, or null when the share is revoked. */
  payloadJson: string | null;
}

function isForeignKeyViolation(error: unknown): boolean {
  return (
    error instanceof QueryFailedError && 'code' in error && error.code === FOREIGN_KEY_VIOLATION
  );
}

export class ShareService {
  private readonly repository: Repository<SharedSnapshot>;

  constructor(dataSource: DataSource) {
    this.repository = dataSource.getRepository(SharedSnapshot);
  }

  async getPublicShare(shareId: string): Promise<PublicShare> {
    const [share] = await this.repository.query<PublicShare[]>(
      `SELECT payload::text AS "payloadJson", version, updated_at AS "updatedAt"
       FROM shared_snapshots WHERE share_id = $1`,
      [shareId],
    );
    if (!share) throw new ApiError('not_found');
    return share;
  }

  /** Returns the id of the new share. */
  async createShare(ownerId: string, payload: SharePayload): Promise<string> {
    const shareId = generateShareId();
    try {
      await this.repository.insert({ shareId, ownerId, payload });
    } catch (error) {
      // The account can be deleted between authentication and the end of the upload.
      throw isForeignKeyViolation(error) ? new ApiError('unauthorized') : error;
    }
    return shareId;
  }

  async updateShare(shareId: string, ownerId: string, payload: SharePayload): Promise<void> {
    await this.assertWriteAccess(shareId, ownerId);
    const result = await this.repository.update({ shareId, ownerId, revoked: false }, { payload });
    if (result.affected === 0) throw new ApiError('not_found');
  }

  async revokeShare(shareId: string, ownerId: string): Promise<void> {
    await this.assertWriteAccess(shareId, ownerId);
    await this.repository.update({ shareId, ownerId, revoked: false }, REVOKED_STATE);
  }

  /** A revoked share passes for any account: it cannot change, and its owner may be deleted. */
  private async assertWriteAccess(shareId: string, accountId: string): Promise<void> {
    const share = await this.repository.findOneBy({ shareId });
    if (!share) throw new ApiError('not_found');
    if (!share.revoked && share.ownerId !== accountId) throw new ApiError('forbidden');
  }
}
