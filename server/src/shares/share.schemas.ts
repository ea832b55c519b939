import { z } from 'zod';
import { projectSchema, roomSchema, spaceTypeSchema } from './project.schemas.js';
import { summarySchema } from './summary.schemas.js';

const sharePayloadSchema = z
  .object({
    schemaVersion: z.int().positive(),
    project: projectSchema,
    rooms: z.array(roomSchema),
    spaceTypes: z.array(spaceTypeSchema),
    summary: summarySchema,
  })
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
