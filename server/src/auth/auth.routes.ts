import { Router, type Response } from 'express';
import { getClientNetwork } from '../http/clientNetwork.js';
import type { RateLimiters } from '../http/rateLimiters.js';
import { createJsonParser, parseBody } from '../http/requestBody.js';
import type { AccountService } from './account.service.js';
import { codeRequestSchema, verifyRequestSchema, type SessionToken } from './auth.schemas.js';
import { requireSession } from './requireSession.js';
import type { SessionService } from './session.service.js';
import type { SignInCodeService } from './signInCode.service.js';

const AUTH_BODY_LIMIT = '2kb';

interface AuthRouterDependencies {
  accounts: AccountService;
  sessions: SessionService;
  signInCodes: SignInCodeService;
  rateLimiters: RateLimiters;
}

export function createAuthRouter(dependencies: AuthRouterDependencies): Router {
  const { accounts, sessions, signInCodes, rateLimiters } = dependencies;
  const parseJson = createJsonParser(AUTH_BODY_LIMIT);
  const router = Router();

  router.post('/auth/request-code', parseJson, async (request, response) => {
    const { email } = parseBody(codeRequestSchema, request);
    await rateLimiters.codeRequestsByNetwork.consumePoint(getClientNetwork(request.ip));
    await rateLimiters.codeRequestsByEmail.consumePoint(email);
    await signInCodes.issueCode(email);
    response.status(204).end();
  });

  router.post('/auth/verify', parseJson, async (request, response: Response<SessionToken>) => {
    const { email, code } = parseBody(verifyRequestSchema, request);
    await rateLimiters.verificationsByNetwork.consumePoint(getClientNetwork(request.ip));
    await signInCodes.consumeCode(email, code);
    const account = await accounts.findOrCreateAccount(email);
    response.json({ token: await sessions.createSession(account.id) });
  });

  router.post('/auth/sign-out', requireSession(sessions), async (_request, response) => {
    await sessions.deleteSession(response.locals.session);
    response.status(204).end();
  });

  router.delete('/account', requireSession(sessions), async (_request, response) => {
    await accounts.deleteAccount(response.locals.session.accountId);
    response.status(204).end();
  });

  return router;
}
