import { z } from 'zod';

export const MAX_VERTEX_COUNT = 500;

export const labelSchema = z.string().min(1).max(40);

const lengthUnitSchema = z.enum(['ftin', 'yd', 'm', 'cm', 'mm']);
const sideIndexSchema = z.int().nonnegative();
const timestampSchema = z.iso.datetime({ offset: true });
const decimalSchema = z
  .string()
  .regex(/^\d+(\.\d+)?$/, 'Expected a plain decimal such as 4.25')
  .meta({ example: '4.25' });

export const projectSchema = z
  .object({
    id: z.guid(),
    name: z.string().min(1).max(60),
    displayUnit: lengthUnitSchema,
    currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as USD'),
    pricePerUnit: decimalSchema,
    priceUnit: lengthUnitSchema,
    bufferPct: decimalSchema,
    areaBasis: z.enum(['net', 'gross', 'loaded']),
    loadFactorPct: decimalSchema,
    roomOrder: z.array(z.guid()),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'SharedProject' });

const vertexSchema = z.object({ xMm: z.number(), yMm: z.number() });

const wallSchema = z.object({
  sideIndex: sideIndexSchema,
  thicknessMm: z.number().nonnegative(),
  type: z.enum(['exterior', 'shared', 'interior', 'none']),
});

export const roomSchema = z
  .object({
    id: z.guid(),
    projectId: z.guid(),
    label: labelSchema,
    spaceTypeId: z.guid().nullable(),
    inputUnit: lengthUnitSchema,
    shapeKind: z.enum(['rect', 'polygon']),
    lengthMm: z.number().nullable(),
    widthMm: z.number().nullable(),
    vertices: z.array(vertexSchema).max(MAX_VERTEX_COUNT),
    walls: z.array(wallSchema).max(MAX_VERTEX_COUNT),
    typedSideIndexes: z.array(sideIndexSchema).max(MAX_VERTEX_COUNT),
    priceOverride: decimalSchema.nullable(),
    priceOverrideUnit: lengthUnitSchema.nullable(),
    bufferOverride: decimalSchema.nullable(),
  })
  .meta({ id: 'SharedRoom' });

export const spaceTypeSchema = z
  .object({ id: z.guid(), name: labelSchema })
  .meta({ id: 'SharedSpaceType' });
