import * as z from 'zod';

import type { components } from './api.generated';
import { projectSchema } from './project.types';
import type { Room } from './room.types';

export type ApiSchemas = components['schemas'];
export type SharePayload = ApiSchemas['SharePayload'];

export const SHARE_SCHEMA_VERSION = 1;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const sessionSchema = z.object({ email: z.string(), token: z.string().min(1) });

/** The server publishes every key that it receives, so the share state is left out. */
export const sharedProjectSchema = projectSchema.omit({
  shareId: true,
  shareUrl: true,
  sharedAt: true,
  sharedTotal: true,
});

export type Session = z.infer<typeof sessionSchema>;

/** A received snapshot that passed validation. It holds no figures: the app calculates those. */
export interface SharedEstimate {
  project: z.infer<typeof sharedProjectSchema>;
  rooms: readonly Room[];
  spaceTypeNamesById: ReadonlyMap<Room['spaceTypeId'], string>;
}

export type PayloadProblem = 'newerVersion' | 'invalidPayload';

/** `connection` covers the offline state, a network error and a timeout. */
export type ApiErrorKind =
  | 'connection'
  | 'invalidRequest'
  | 'unauthorized'
  | 'forbidden'
  | 'notFound'
  | 'tooLarge'
  | 'rateLimited'
  | 'server';

export interface ApiFailure {
  kind: ApiErrorKind;
  retryAfterSeconds?: number;
}
