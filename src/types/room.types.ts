import * as z from 'zod';

import { bufferPctSchema, decimalStringSchema, lengthMmSchema, unitSchema } from './value.types';

export const WALL_TYPES = ['exterior', 'shared', 'interior', 'none'] as const;
export const SHAPE_KINDS = ['rect', 'polygon'] as const;

export const MAX_ROOM_LABEL_LENGTH = 40;
export const MAX_WALL_THICKNESS_MM = 2000;
export const MIN_VERTEX_COUNT = 3;
export const MAX_VERTEX_COUNT = 500;
/** Keeps a coordinate, in units of 0.0001 mm, far below `Number.MAX_SAFE_INTEGER`. */
export const MAX_COORDINATE_MM = 100_000_000;

const coordinateSchema = z.number().min(-MAX_COORDINATE_MM).max(MAX_COORDINATE_MM);

/** `xMm` increases to the right and `yMm` increases downwards. */
export const vertexSchema = z.object({ xMm: coordinateSchema, yMm: coordinateSchema });

export const wallSideSchema = z.object({
  sideIndex: z.int().nonnegative(),
  thicknessMm: z.number().min(0).max(MAX_WALL_THICKNESS_MM),
  type: z.enum(WALL_TYPES),
});

const rectangleShapeSchema = z.object({
  shapeKind: z.literal('rect'),
  lengthMm: lengthMmSchema,
  widthMm: lengthMmSchema,
  vertices: z.array(vertexSchema).max(0),
});

const polygonShapeSchema = z.object({
  shapeKind: z.literal('polygon'),
  lengthMm: z.null(),
  widthMm: z.null(),
  vertices: z.array(vertexSchema).min(MIN_VERTEX_COUNT).max(MAX_VERTEX_COUNT),
});

export const roomLabelSchema = z.string().trim().min(1).max(MAX_ROOM_LABEL_LENGTH);

const roomFields = {
  id: z.uuid(),
  projectId: z.uuid(),
  label: roomLabelSchema,
  spaceTypeId: z.uuid().nullable(),
  inputUnit: unitSchema,
  walls: z.array(wallSideSchema).max(MAX_VERTEX_COUNT),
  /** Sides of a polygon whose length the user typed, least recently typed first. */
  typedSideIndexes: z.array(z.int().nonnegative()).max(MAX_VERTEX_COUNT),
  priceOverride: decimalStringSchema.nullable(),
  priceOverrideUnit: unitSchema.nullable(),
  bufferOverride: bufferPctSchema.nullable(),
};

export const roomSchema = z.discriminatedUnion('shapeKind', [
  rectangleShapeSchema.extend(roomFields),
  polygonShapeSchema.extend(roomFields),
]);

export type Vertex = z.infer<typeof vertexSchema>;
export type WallSide = z.infer<typeof wallSideSchema>;
export type WallType = WallSide['type'];
export type RoomShape = z.infer<typeof rectangleShapeSchema> | z.infer<typeof polygonShapeSchema>;
export type ShapeKind = RoomShape['shapeKind'];
export type Room = z.infer<typeof roomSchema>;
