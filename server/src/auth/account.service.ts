import type { DataSource } from 'typeorm';
import { REVOKED_STATE, SharedSnapshot } from '../shares/sharedSnapshot.entity.js';
import { Account } from './account.entity.js';

export class AccountService {
  constructor(private readonly dataSource: DataSource) {}

  async findOrCreateAccount(email: string): Promise<Account> {
    const repository = this.dataSource.getRepository(Account);
    await repository.createQueryBuilder().insert().values({ email }).orIgnore().execute();
    return repository.findOneByOrFail({ email });
  }

  /** Deletes the account and its sessions. Its shares remain as revoked rows with no owner or payload. */
  async deleteAccount(id: string): Promise<void> {
    await this.dataSource.transaction(async (manager) => {
      // The row lock blocks inserts that reference the account, so no share escapes revocation.
      await manager.findOne(Account, { where: { id }, lock: { mode: 'pessimistic_write' } });
      await manager.update(SharedSnapshot, { ownerId: id }, REVOKED_STATE);
      await manager.delete(Account, { id });
    });
  }
}
