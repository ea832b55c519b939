import { z } from 'zod';
import { projectSchema, roomSchema, spaceTypeSchema } from './project.schemas.js';
import { summarySchema } from './summary.schemas.js';

// Unknown keys can hold any JSON, and JSON.stringify overflows the stack on very deep values.
const MAX_NESTING_DEPTH = 32;

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

const sharePayloadSchema = z
  .object({
    schemaVersion: z.int().positive(),
    project: projectSchema,
    rooms: z.array(roomSchema),
    spaceTypes: z.array(spaceTypeSchema),
    summary: summarySchema,
  })
  .refine(
    (payload) => isWithinDepth(payload, MAX_NESTING_DEPTH),
    `Expected at most ${MAX_NESTING_DEPTH} levels of nesting`,
  )
  .meta({
    id: 'SharePayload',
    description: 'Unknown keys are stored and returned at every level, so a newer app can share.',
  });

export const shareRequestSchema = z
  .object({ payload: sharePayloadSchema })
  .meta({ id: 'ShareRequest' });

export const shareLinkSchema = z
  .object({ shareId: z.string(), url: z.url() })
  .meta({ id: 'ShareLink' });

const activeShareSchema = z
  .object({
    revoked: z.literal(false),
    shareId: z.string(),
    payload: sharePayloadSchema,
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'ActiveShare' });

const revokedShareSchema = z.object({ revoked: z.literal(true) }).meta({ id: 'RevokedShare' });

// OpenAPI discriminators are strings, so z.discriminatedUnion would type `revoked` as "true" | "false".
export const shareResponseSchema = z
  .union([activeShareSchema, revokedShareSchema])
  .meta({ id: 'ShareResponse' });

export type SharePayload = z.infer<typeof sharePayloadSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type ShareResponse = z.infer<typeof shareResponseSchema>;
