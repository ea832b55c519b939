import * as fc from 'fast-check';

import { Decimal } from '@/lib/decimal';
import { calculateProjectEstimate } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import { createBuiltInSpaceTypes } from '@/lib/settings/builtInSpaceTypes';
import { CURRENCIES } from '@/types/currency.types';
import { projectSchema, type ProjectContents } from '@/types/project.types';
import { roomSchema, WALL_TYPES } from '@/types/room.types';
import { AREA_BASES, UNITS } from '@/types/value.types';
import { buildPolygonRoom, buildProject, buildRectangleRoom } from '@dev/testing/builders';
import { readPreview } from '@dev/testing/csvFiles';

import { exportCsv } from './csvExport';

const spaceTypes = createBuiltInSpaceTypes();

const NAME_PARTS = [...`,;"'=+-@\t .0aZü`, '🏠', '浴室', '12', ', "', 'sep=', 'room'];
const nameArbitrary = fc
  .string({ unit: fc.constantFrom(...NAME_PARTS), minLength: 1, maxLength: 10 })
  .map((name) => name.trim())
  .filter((name) => name !== '');

function createDecimalArbitrary(max: number, maxDecimalPlaces: number) {
  const randomDecimal = fc
    .nat(maxDecimalPlaces)
    .chain((decimalPlaces) =>
      fc
        .integer({ min: 0, max: max * 10 ** decimalPlaces })
        .map((digits) => new Decimal(`${digits}e-${decimalPlaces}`).toFixed()),
    );
  // The constants make an override of 0, and one equal to the project's value, frequent.
  return fc.oneof(fc.constantFrom('0', '10', '3.048', '0.0004'), randomDecimal);
}

const priceArbitrary = createDecimalArbitrary(100_000, 10);
const bufferArbitrary = createDecimalArbitrary(100, 4);
const lengthArbitrary = createDecimalArbitrary(1_000_000, 4).map(Number).filter(Boolean);
const unitArbitrary = fc.constantFrom(...UNITS);

/** Vertices at evenly spaced angles around the origin never form crossing edges. */
const polygonArbitrary = fc
  .array(fc.integer({ min: 500, max: 20_000 }), { minLength: 3, maxLength: 10 })
  .map((radii) =>
    radii.map((radiusMm, index) => {
      const angle = (2 * Math.PI * index) / radii.length;
      const roundMm = (factor: number) => Number((radiusMm * factor).toFixed(4)) || 0;
      return { xMm: roundMm(Math.cos(angle)), yMm: roundMm(Math.sin(angle)) };
    }),
  );

const roomArbitrary = fc
  .oneof(
    fc.tuple(lengthArbitrary, lengthArbitrary).map((size) => buildRectangleRoom(...size)),
    polygonArbitrary.map((vertices) => buildPolygonRoom(vertices)),
  )
  .chain((room) => {
    const wallArbitrary = fc.record({
      sideIndex: fc.nat((room.vertices.length || 4) - 1),
      thicknessMm: createDecimalArbitrary(2000, 4).map(Number),
      type: fc.constantFrom(...WALL_TYPES),
    });
    return fc
      .record({
        label: nameArbitrary,
        spaceTypeId: fc.constantFrom(null, ...spaceTypes.map(({ id }) => id)),
        inputUnit: unitArbitrary,
        walls: fc.uniqueArray(wallArbitrary, { selector: (wall) => wall.sideIndex }),
        priceOverride: fc.option(priceArbitrary, { freq: 2 }),
        bufferOverride: fc.option(bufferArbitrary, { freq: 2 }),
      })
      .map((options) => ({ ...room, ...options }));
  });

const fieldsArbitrary = fc.record({
  name: nameArbitrary,
  displayUnit: unitArbitrary,
  currency: fc.constantFrom(...CURRENCIES),
  pricePerUnit: priceArbitrary,
  bufferPct: bufferArbitrary,
  areaBasis: fc.constantFrom(...AREA_BASES),
  loadFactorPct: createDecimalArbitrary(200, 4),
});

const projectsArbitrary = fc.uniqueArray(
  fc
    .tuple(fieldsArbitrary, fc.array(roomArbitrary, { maxLength: 4 }))
    .map(([fields, rooms]) => buildProject(fields, rooms)),
  { minLength: 1, maxLength: 3, selector: ({ project }) => project.name },
);

function summarizeContents({ project, rooms }: ProjectContents) {
  return {
    project: {
      ...projectSchema.parse(project),
      id: '',
      roomOrder: [],
      createdAt: '',
      updatedAt: '',
    },
    rooms: rooms.map((room) => ({ ...roomSchema.parse(room), id: '', projectId: '' })),
  };
}

test('export then import keeps every field, the order and the totals', async () => {
  const property = fc.asyncProperty(projectsArbitrary, async (originals) => {
    const text = await exportCsv(originals, spaceTypes);
    const { projects, rejectedRows } = await readPreview(text, { spaceTypes });

    expect(rejectedRows).toEqual([]);
    expect(projects.map(summarizeContents)).toEqual(originals.map(summarizeContents));
    expect(projects.map(({ project, estimate }) => calculateFigures(project, estimate))).toEqual(
      originals.map(({ project, rooms }) =>
        calculateFigures(project, calculateProjectEstimate(project, rooms)),
      ),
    );
  });
  await fc.assert(property, { seed: 5, numRuns: 400 });
});
