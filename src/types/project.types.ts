import * as z from 'zod';

import { currencySchema } from './currency.types';
import type { Room } from './room.types';
import {
  areaBasisSchema,
  bufferPctSchema,
  decimalStringSchema,
  loadFactorPctSchema,
  unitSchema,
} from './value.types';

export const MAX_PROJECT_NAME_LENGTH = 60;

export const projectNameSchema = z.string().trim().min(1).max(MAX_PROJECT_NAME_LENGTH);

export const projectSchema = z.object({
  id: z.uuid(),
  name: projectNameSchema,
  displayUnit: unitSchema,
  currency: currencySchema,
  /** Always applied per square `displayUnit`. */
  pricePerUnit: decimalStringSchema,
  /** The unit that `pricePerUnit` was entered for. A mismatch with `displayUnit` needs review. */
  priceUnit: unitSchema,
  bufferPct: bufferPctSchema,
  areaBasis: areaBasisSchema,
  loadFactorPct: loadFactorPctSchema,
  roomOrder: z.array(z.string()),
  shareId: z.string().nullable(),
  shareUrl: z.string().nullable(),
  sharedAt: z.iso.datetime().nullable(),
  /** The formatted headline figure of the shared snapshot. */
  sharedTotal: z.string().nullable(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export type Project = z.infer<typeof projectSchema>;

/** The project fields that an estimate depends on. */
export type Pricing = Pick<
  Project,
  'displayUnit' | 'currency' | 'pricePerUnit' | 'bufferPct' | 'areaBasis' | 'loadFactorPct'
>;

/** The project fields that the user edits. */
export type ProjectFields = Pricing & Pick<Project, 'name' | 'priceUnit'>;

export type ShareState = Pick<Project, 'shareId' | 'shareUrl' | 'sharedAt' | 'sharedTotal'>;

/** A project and its rooms, in display order. */
export interface ProjectContents {
  project: Project;
  rooms: readonly Room[];
}
