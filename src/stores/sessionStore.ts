import { createStore } from 'zustand/vanilla';

import { classifyApiError, UnsentRequestError } from '@/services/apiError';
import type { Services } from '@/services/createServices';
import type { ApiSchemas, Session } from '@/types/share.types';

interface SessionState {
  session: Session | null;
  /** The email of a session that the server refused, until the next sign-in. */
  expiredEmail: string | null;
}

export function createSessionStore({ api, accounts }: Services) {
  const state = createStore<SessionState>(() => ({ session: null, expiredEmail: null }));

  /** Not awaited, so that signing out works offline. A token that is not revoked expires. */
  function discardToken(session: Session | null) {
    if (session) accounts.revokeToken(session.token).catch(() => undefined);
  }

  async function clearInvalidSession(expiredEmail: string | null) {
    state.setState({ session: null, expiredEmail });
    // A token that stays in storage is refused again after the next start.
    await accounts.removeSession().catch(() => undefined);
  }

  /**
   * Calls `request` with the session token, and clears the session after a 401. The offline check
   * comes first, so that the user is not sent to a sign-in that cannot succeed.
   */
  async function authorizeRequest<Result>(request: (token: string) => Promise<Result>) {
    await api.assertOnline();
    const { session } = state.getState();
    if (!session) throw new UnsentRequestError('unauthorized');
    try {
      return await request(session.token);
    } catch (error) {
      const isRefused = classifyApiError(error).kind === 'unauthorized';
      if (isRefused && state.getState().session === session)
        await clearInvalidSession(session.email);
      throw error;
    }
  }

  return {
    state,
    authorizeRequest,

    /** An unreadable session counts as signed out: only sharing needs it. */
    loadSession: async () => {
      state.setState({ session: await accounts.readSession().catch(() => null) });
    },

    signIn: async (credentials: ApiSchemas['VerifyRequest']) => {
      const { token } = await accounts.verifyCode(credentials);
      const session = { email: credentials.email, token };
      discardToken(state.getState().session);
      state.setState({ session, expiredEmail: null });
      // The code is already consumed, so after a failed write the session lasts until the app closes.
      await accounts.writeSession(session).catch(() => undefined);
    },

    /** Rejects, and stays signed in, when the token cannot be removed from the device. */
    signOut: async () => {
      await accounts.removeSession();
      discardToken(state.getState().session);
      state.setState({ session: null });
    },

    deleteAccount: async () => {
      await authorizeRequest(accounts.deleteAccount);
      await clearInvalidSession(null);
    },
  };
}
