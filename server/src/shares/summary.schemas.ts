import { z } from 'zod';
import { labelSchema, MAX_VERTEX_COUNT } from './project.schemas.js';

const MAX_TEXT_LENGTH = 200;
// The page repeats the unit for every room and basis, so these limits bound its size.
const MAX_UNIT_LENGTH = 20;
const MAX_BASIS_COUNT = 10;
const COORDINATE = String.raw`-?\d{1,15}(\.\d{1,25})?`;
const POINT = `${COORDINATE},${COORDINATE}`;
const OUTLINE_PATTERN = new RegExp(`^${POINT}( ${POINT}){2,${MAX_VERTEX_COUNT - 1}}$`);
const VIEW_BOX_PATTERN = new RegExp(`^${COORDINATE}( ${COORDINATE}){3}$`);

function createTextSchema(example: string, maxLength = MAX_TEXT_LENGTH) {
  return z.string().max(maxLength).meta({ example });
}

const roomSummarySchema = z
  .object({
    label: labelSchema,
    spaceTypeName: createTextSchema('Kitchen').nullable(),
    dimensions: createTextSchema('14 ft 6 in × 11 ft'),
    sideLengths: z.array(createTextSchema('A 20 ft')).max(MAX_VERTEX_COUNT).meta({
      description: 'Name and length of each side, in outline order. Empty for rectangles.',
    }),
    netArea: createTextSchema('159.50'),
    grossArea: createTextSchema('181.09'),
    basisArea: createTextSchema('159.50'),
    buffer: createTextSchema('10%'),
    quantity: createTextSchema('175.45'),
    rate: createTextSchema('$4.25').nullable(),
    cost: createTextSchema('$745.66').nullable(),
    outlinePoints: z
      .string()
      .regex(OUTLINE_PATTERN, `Expected 3 to ${MAX_VERTEX_COUNT} space-separated x,y pairs`)
      .meta({ description: 'SVG polygon points.', example: '0,0 4419.6,0 4419.6,3352.8 0,3352.8' }),
    viewBox: z
      .string()
      .regex(VIEW_BOX_PATTERN, 'Expected four space-separated numbers')
      .meta({ description: 'SVG view box of the outline.', example: '-300 -300 5019.6 3952.8' }),
  })
  .meta({ id: 'RoomSummary' });

export const summarySchema = z
  .object({
    date: createTextSchema('Jan 8, 2027'),
    roomCount: createTextSchema('4 rooms'),
    areaUnit: createTextSchema('sq ft', MAX_UNIT_LENGTH),
    basisLabel: createTextSchema('Net'),
    basisArea: createTextSchema('698.25'),
    wasteArea: createTextSchema('77.80'),
    quantity: createTextSchema('776.05'),
    wasteFraction: z
      .number()
      .min(0)
      .max(1)
      .meta({ description: 'Width of the waste segment of the bar. At 0 there is no segment.' }),
    cost: createTextSchema('$3,710.92')
      .nullable()
      .meta({ description: 'Null when nothing has a price.' }),
    wasteCost: createTextSchema('$384.48').nullable(),
    otherBases: z
      .array(z.object({ label: createTextSchema('Gross'), area: createTextSchema('806.88') }))
      .max(MAX_BASIS_COUNT),
    rooms: z.array(roomSummarySchema),
  })
  .meta({
    id: 'ShareSummary',
    description: 'The figures as the app formatted them. The server renders them unchanged.',
  });

export type RoomSummary = z.infer<typeof roomSummarySchema>;
export type ShareSummary = z.infer<typeof summarySchema>;
