import { describe, expect } from 'vitest';
import { AccountService } from '../src/auth/account.service.js';
import { createDataSource } from '../src/database/dataSource.js';
import { EXAMPLE_PAYLOAD } from '../src/shares/examplePayload.js';
import { ShareService } from '../src/shares/share.service.js';
import { test } from './support/fixtures.js';
import { OWNER_EMAIL } from './support/testServer.js';

describe('DELETE /account', () => {
  test('revokes the links of the account', async ({ api, owner, shareId }) => {
    await owner.delete('/account').expect(204);
    await api.get(`/shares/${shareId}`).expect(200, { revoked: true });
  });

  test('erases the payload and owner of each share', async ({ server, owner, shareId }) => {
    await owner.delete('/account').expect(204);
    const rows = await server.runSql('SELECT share_id, payload, owner_id FROM shared_snapshots');
    expect(rows).toEqual([{ share_id: shareId, payload: null, owner_id: null }]);
  });

  test('erases the email address', async ({ server, owner }) => {
    await owner.delete('/account').expect(204);
    expect(await server.runSql('SELECT email FROM accounts')).toEqual([]);
  });

  test('ends the sessions on other devices', async ({ server, owner }) => {
    const secondDevice = await server.signIn();
    await owner.delete('/account').expect(204);
    await secondDevice.post('/auth/sign-out').expect(401);
  });

  test('keeps the shares of other accounts', async ({ server, api, shareId }) => {
    const otherUser = await server.signIn('other@example.com');
    await otherUser.delete('/account').expect(204);
    const response = await api.get(`/shares/${shareId}`);
    expect(response.body).toMatchObject({ revoked: false });
  });

  test('refuses an upload that was authenticated before the deletion', async ({
    databaseUrl,
    onTestFinished,
  }) => {
    const dataSource = await createDataSource(databaseUrl).initialize();
    onTestFinished(() => dataSource.destroy());
    const accounts = new AccountService(dataSource);
    const account = await accounts.findOrCreateAccount(OWNER_EMAIL);
    await accounts.deleteAccount(account.id);

    const upload = new ShareService(dataSource).createShare(account.id, EXAMPLE_PAYLOAD);
    await expect(upload).rejects.toMatchObject({ status: 401 });
  });
});
