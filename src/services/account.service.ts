import type { SecureStorage } from '@/adapters/adapter.types';
import { sessionSchema, type ApiSchemas, type Session } from '@/types/share.types';

import type { ApiService } from './api.service';

export const SESSION_KEY = 'session';

const sessionTokenSchema = sessionSchema.pick({ token: true });

export function createAccountService({ sendRequest }: ApiService, secureStorage: SecureStorage) {
  return {
    requestCode: (data: ApiSchemas['CodeRequest']) =>
      sendRequest({ method: 'POST', url: '/auth/request-code', data, expectedStatus: 204 }),

    verifyCode: async (data: ApiSchemas['VerifyRequest']): Promise<ApiSchemas['SessionToken']> =>
      sessionTokenSchema.parse(
        await sendRequest({ method: 'POST', url: '/auth/verify', data, expectedStatus: 200 }),
      ),

    revokeToken: (token: string) =>
      sendRequest({ method: 'POST', url: '/auth/sign-out', token, expectedStatus: 204 }),

    deleteAccount: (token: string) =>
      sendRequest({ method: 'DELETE', url: '/account', token, expectedStatus: 204 }),

    readSession: async (): Promise<Session | null> => {
      const json = await secureStorage.getItem(SESSION_KEY);
      return json === null ? null : sessionSchema.parse(JSON.parse(json));
    },

    writeSession: (session: Session) => secureStorage.setItem(SESSION_KEY, JSON.stringify(session)),

    removeSession: () => secureStorage.removeItem(SESSION_KEY),
  };
}
