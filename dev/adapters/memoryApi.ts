import type { operations } from '@/types/api.generated';
import type { ApiSchemas, SharePayload } from '@/types/share.types';

const PUBLIC_URL = 'https://floorsum.example';

type JsonBody<Response> = Response extends { content: { 'application/json': infer Body } }
  ? { body: Body }
  : { body?: undefined };

type ResponseUnion<Responses> = {
  [Status in keyof Responses]: { status: Status } & JsonBody<Responses[Status]>;
}[keyof Responses];

/** One of the statuses that the OpenAPI file lists for `Name`, with that status's body. */
type OperationResponse<Name extends keyof operations> = ResponseUnion<
  operations[Name]['responses']
>;

interface StoredShare {
  ownerEmail: string | null;
  /** Null once the share is revoked. */
  payload: SharePayload | null;
  updatedAt: string;
}

export interface MemoryResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

function buildError<Status extends number>(
  status: Status,
  code: ApiSchemas['ErrorResponse']['error']['code'],
) {
  return { status, body: { error: { code, message: code } } };
}

const UNAUTHORIZED = buildError(401, 'unauthorized');
const FORBIDDEN = buildError(403, 'forbidden');
const NOT_FOUND = buildError(404, 'not_found');

export type MemoryApi = ReturnType<typeof createMemoryApi>;

/** A stand-in for the server. Tests read its maps in place of an inbox and a database. */
export function createMemoryApi() {
  const codesByEmail = new Map<string, string>();
  const emailsByToken = new Map<string, string>();
  const sharesById = new Map<string, StoredShare>();
  let sequenceNumber = 0;

  const generateDigits = (length: number) => String(++sequenceNumber).padStart(length, '0');

  function createSession(email: string): string {
    const token = `token-${generateDigits(8)}`;
    emailsByToken.set(token, email);
    return token;
  }

  function storeShare(ownerEmail: string, payload: SharePayload, shareId = generateDigits(22)) {
    sharesById.set(shareId, { ownerEmail, payload, updatedAt: new Date().toISOString() });
    return { shareId, url: `${PUBLIC_URL}/s/${shareId}` };
  }

  const handlers = {
    requestCode({ email }: ApiSchemas['CodeRequest']): OperationResponse<'requestCode'> {
      codesByEmail.set(email, generateDigits(6));
      return { status: 204 };
    },

    verifyCode({ email, code }: ApiSchemas['VerifyRequest']): OperationResponse<'verifyCode'> {
      if (codesByEmail.get(email) !== code) return buildError(401, 'invalid_code');
      codesByEmail.delete(email);
      return { status: 200, body: { token: createSession(email) } };
    },

    signOut(token: string): OperationResponse<'signOut'> {
      return emailsByToken.delete(token) ? { status: 204 } : UNAUTHORIZED;
    },

    deleteAccount(token: string): OperationResponse<'deleteAccount'> {
      const email = emailsByToken.get(token);
      if (!email) return UNAUTHORIZED;
      for (const [shareId, share] of sharesById) {
        if (share.ownerEmail === email)
          sharesById.set(shareId, { ...share, ownerEmail: null, payload: null });
      }
      for (const [sessionToken, sessionEmail] of emailsByToken) {
        if (sessionEmail === email) emailsByToken.delete(sessionToken);
      }
      return { status: 204 };
    },

    createShare(
      token: string,
      { payload }: ApiSchemas['ShareRequest'],
    ): OperationResponse<'createShare'> {
      const email = emailsByToken.get(token);
      return email ? { status: 201, body: storeShare(email, payload) } : UNAUTHORIZED;
    },

    updateShare(
      token: string,
      shareId: string,
      { payload }: ApiSchemas['ShareRequest'],
    ): OperationResponse<'updateShare'> {
      const email = emailsByToken.get(token);
      const share = sharesById.get(shareId);
      if (!email) return UNAUTHORIZED;
      if (!share?.payload) return NOT_FOUND;
      if (share.ownerEmail !== email) return FORBIDDEN;
      return { status: 200, body: storeShare(email, payload, shareId) };
    },

    revokeShare(token: string, shareId: string): OperationResponse<'revokeShare'> {
      const email = emailsByToken.get(token);
      const share = sharesById.get(shareId);
      if (!email) return UNAUTHORIZED;
      if (!share) return NOT_FOUND;
      if (share.payload && share.ownerEmail !== email) return FORBIDDEN;
      share.payload = null;
      return { status: 204 };
    },

    getShare(shareId: string): OperationResponse<'getShare'> {
      const share = sharesById.get(shareId);
      if (!share) return NOT_FOUND;
      const { payload, updatedAt } = share;
      return {
        status: 200,
        body: payload ? { revoked: false, shareId, payload, updatedAt } : { revoked: true },
      };
    },
  };

  return {
    handlers,
    codesByEmail,
    emailsByToken,
    sharesById,
    createSession,
    storeShare,
    /** Every request that the app sent, such as `POST /shares`. */
    requestLines: [] as string[],
    /** A request times out when this reaches its timeout. */
    latencyMs: 0,
    /** Replaces the outcome of every request while it is set. */
    fault: null as MemoryResponse | 'networkError' | null,
  };
}
