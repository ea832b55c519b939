import * as z from 'zod';

import type { ApiSchemas } from '@/types/share.types';

import type { ApiService } from './api.service';

const shareLinkSchema = z.object({
  shareId: z.string().min(1),
  url: z.string().min(1),
}) satisfies z.ZodType<ApiSchemas['ShareLink']>;

/** The payload is validated separately, because its rules depend on its `schemaVersion`. */
const shareResponseSchema = z.discriminatedUnion('revoked', [
  z.object({ revoked: z.literal(true) }),
  z.object({ revoked: z.literal(false), payload: z.unknown(), updatedAt: z.iso.datetime() }),
]);

const getShareUrl = (shareId: string) => `/shares/${encodeURIComponent(shareId)}`;

export function createShareService({ sendRequest }: ApiService) {
  return {
    createShare: async (data: ApiSchemas['ShareRequest'], token: string) =>
      shareLinkSchema.parse(
        await sendRequest({ method: 'POST', url: '/shares', data, token, expectedStatus: 201 }),
      ),

    updateShare: async (shareId: string, data: ApiSchemas['ShareRequest'], token: string) =>
      shareLinkSchema.parse(
        await sendRequest({
          method: 'PUT',
          url: getShareUrl(shareId),
          data,
          token,
          expectedStatus: 200,
        }),
      ),

    revokeShare: (shareId: string, token: string) =>
      sendRequest({ method: 'DELETE', url: getShareUrl(shareId), token, expectedStatus: 204 }),

    fetchShare: async (shareId: string, signal?: AbortSignal) =>
      shareResponseSchema.parse(
        await sendRequest({
          method: 'GET',
          url: getShareUrl(shareId),
          signal,
          expectedStatus: 200,
        }),
      ),
  };
}
