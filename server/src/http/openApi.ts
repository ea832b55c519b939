import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import {
  codeRequestSchema,
  sessionTokenSchema,
  verifyRequestSchema,
} from '../auth/auth.schemas.js';
import { EXAMPLE_PAYLOAD } from '../shares/examplePayload.js';
import {
  shareLinkSchema,
  shareRequestSchema,
  shareResponseSchema,
} from '../shares/share.schemas.js';
import { ERROR_DEFINITIONS, errorResponseSchema, type ErrorCode } from './apiError.js';

function describeBody(schema: z.ZodType, example?: unknown) {
  return { required: true, content: { 'application/json': { schema, example } } };
}

function describeJson(description: string, schema: z.ZodType): ResponseConfig {
  return { description, content: { 'application/json': { schema } } };
}

function describeHtml(description: string): ResponseConfig {
  return { description, content: { 'text/html': { schema: z.string() } } };
}

function describeErrors(...codes: ErrorCode[]): Record<number, ResponseConfig> {
  return Object.fromEntries(
    codes.map((code) => {
      const { status, message } = ERROR_DEFINITIONS[code];
      const headers = code === 'rate_limited' ? retryHeadersSchema : undefined;
      return [status, { ...describeJson(message, errorResponseSchema), headers }];
    }),
  );
}

const retryHeadersSchema = z.object({
  'Retry-After': z.int().meta({ description: 'Seconds until the limit resets.' }),
});
const security = [{ bearerAuth: [] }];
const shareParams = z.object({ id: z.string() });

const ROUTES: RouteConfig[] = [
  {
    method: 'post',
    path: '/auth/request-code',
    operationId: 'requestCode',
    summary: 'Email a six-digit sign-in code',
    request: { body: describeBody(codeRequestSchema) },
    responses: {
      204: { description: 'The mail server accepted the message' },
      ...describeErrors('invalid_request', 'payload_too_large', 'rate_limited', 'mail_unavailable'),
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a code for a session token, creating the account on first use',
    request: { body: describeBody(verifyRequestSchema) },
    responses: {
      200: describeJson('A bearer token', sessionTokenSchema),
      ...describeErrors('invalid_request', 'invalid_code', 'payload_too_large', 'rate_limited'),
    },
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End the current session',
    security,
    responses: { 204: { description: 'The session is ended' }, ...describeErrors('unauthorized') },
  },
  {
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account, revoke its shares and erase their payloads',
    security,
    responses: {
      204: { description: 'The account is deleted' },
      ...describeErrors('unauthorized'),
    },
  },
  {
    method: 'post',
    path: '/shares',
    operationId: 'createShare',
    summary: 'Store a snapshot under a new link',
    security,
    request: { body: describeBody(shareRequestSchema, { payload: EXAMPLE_PAYLOAD }) },
    responses: {
      201: describeJson('The new link', shareLinkSchema),
      ...describeErrors('invalid_request', 'unauthorized', 'payload_too_large', 'rate_limited'),
    },
  },
  {
    method: 'get',
    path: '/shares/{id}',
    operationId: 'getShare',
    summary: 'Read a snapshot',
    request: { params: shareParams },
    responses: {
      200: describeJson(
        'The snapshot, or only `revoked` once sharing stopped',
        shareResponseSchema,
      ),
      ...describeErrors('not_found'),
    },
  },
  {
    method: 'put',
    path: '/shares/{id}',
    operationId: 'updateShare',
    summary: 'Overwrite a snapshot; a revoked share answers 404',
    security,
    request: { params: shareParams, body: describeBody(shareRequestSchema) },
    responses: {
      200: describeJson('The unchanged link', shareLinkSchema),
      ...describeErrors(
        'invalid_request',
        'unauthorized',
        'forbidden',
        'not_found',
        'payload_too_large',
        'rate_limited',
      ),
    },
  },
  {
    method: 'delete',
    path: '/shares/{id}',
    operationId: 'revokeShare',
    summary: 'Revoke a link and erase its payload; idempotent',
    security,
    request: { params: shareParams },
    responses: {
      204: { description: 'The share is revoked' },
      ...describeErrors('unauthorized', 'forbidden', 'not_found'),
    },
  },
  {
    method: 'get',
    path: '/s/{shareId}',
    operationId: 'getSharePage',
    summary: 'Show a snapshot as a web page',
    request: { params: z.object({ shareId: z.string() }) },
    responses: {
      200: describeHtml('The estimate'),
      404: describeHtml('The link is unknown'),
      410: describeHtml('The link is revoked'),
    },
  },
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server can query its database',
    responses: {
      200: describeJson('The server is ready', z.object({ status: z.literal('ok') })),
      ...describeErrors('database_unavailable'),
    },
  },
];

export function createOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of ROUTES) registry.registerPath(route);

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Floorsum API', version: '1.0.0', description: 'Sign-in and shared estimates.' },
  });
}
