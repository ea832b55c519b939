import * as fc from 'fast-check';

import { WALL_TYPES, type Vertex, type WallSide } from '@/types/room.types';
import { buildPolygonRoom, buildWalls } from '@dev/testing/builders';

import { measureWithJsts } from '../../../benchmarks/support/jstsReference';
import { getCyclicItem, wrapIndex } from './cyclic';
import { calculateRoomAreas } from './roomAreas';
import { validatePolygon } from './validation';

fc.configureGlobal({ seed: 20_270_108, numRuns: 300 });

/** Adjacent columns on a 50 mm grid. Narrow ones form notches in which walls overlap. */
const rectilinearOutline = fc
  .uniqueArray(
    fc.record({ width: fc.integer({ min: 1, max: 60 }), depth: fc.integer({ min: 10, max: 160 }) }),
    { minLength: 1, maxLength: 19, size: 'max', selector: (column) => column.depth },
  )
  .map((columns) => {
    const vertices: Vertex[] = [{ xMm: 0, yMm: 0 }];
    let xMm = 0;
    for (const { width, depth } of columns) {
      vertices.push({ xMm, yMm: depth * 50 }, { xMm: xMm + width * 50, yMm: depth * 50 });
      xMm += width * 50;
    }
    return [...vertices, { xMm, yMm: 0 }];
  });

const slantedOutline = fc
  .array(fc.integer({ min: 500, max: 9000 }), { minLength: 3, maxLength: 40, size: 'max' })
  .map((radiiMm) =>
    radiiMm.map((radiusMm, vertexIndex) => {
      const angle = (2 * Math.PI * vertexIndex) / radiiMm.length;
      return {
        xMm: Number((radiusMm * Math.cos(angle)).toFixed(4)),
        yMm: Number((radiusMm * Math.sin(angle)).toFixed(4)),
      };
    }),
  );

function createWallArbitrary(sideIndex: number) {
  return fc.record({
    sideIndex: fc.constant(sideIndex),
    thicknessMm: fc.integer({ min: 0, max: 2000 }),
    type: fc.constantFrom(...WALL_TYPES),
  });
}

const walledRoom = fc.oneof(rectilinearOutline, slantedOutline).chain((vertices) =>
  fc.record({
    vertices: fc.constant(vertices),
    walls: fc.tuple(...vertices.map((_, sideIndex) => createWallArbitrary(sideIndex))),
  }),
);

function measureRoom(vertices: Vertex[], walls: WallSide[]) {
  const areas = calculateRoomAreas(buildPolygonRoom(vertices, { walls }));
  return { netMm2: areas.netAreaMm2.toNumber(), grossMm2: areas.grossAreaMm2.toNumber() };
}

type Areas = ReturnType<typeof measureRoom>;

/** The union rounds the points where slanted walls meet, so gross areas agree to 5 mm². */
function expectEqualAreas(actual: Areas, expected: Areas) {
  expect(actual.netMm2).toBe(expected.netMm2);
  expect(actual.grossMm2).toBeCloseTo(expected.grossMm2, -1);
}

it('gives the same areas for both winding orders', () => {
  fc.assert(
    fc.property(walledRoom, ({ vertices, walls }) => {
      const reversedWalls = walls.map((wall) => ({
        ...wall,
        sideIndex: wrapIndex(-2 - wall.sideIndex, vertices.length),
      }));
      const reversed = measureRoom([...vertices].reverse(), reversedWalls);
      expectEqualAreas(reversed, measureRoom(vertices, walls));
    }),
  );
});

it('gives the same areas from any start vertex', () => {
  fc.assert(
    fc.property(walledRoom, fc.nat(40), ({ vertices, walls }, startIndex) => {
      const shiftedVertices = vertices.map((_, index) =>
        getCyclicItem(vertices, index + startIndex),
      );
      const shiftedWalls = walls.map((wall) => ({
        ...wall,
        sideIndex: wrapIndex(wall.sideIndex - startIndex, vertices.length),
      }));
      expectEqualAreas(measureRoom(shiftedVertices, shiftedWalls), measureRoom(vertices, walls));
    }),
  );
});

it('gives the same areas after a translation', () => {
  const offsetMm = fc.integer({ min: -10_000_000, max: 10_000_000 });
  fc.assert(
    fc.property(walledRoom, offsetMm, offsetMm, ({ vertices, walls }, deltaX, deltaY) => {
      const translated = vertices.map(({ xMm, yMm }) => ({ xMm: xMm + deltaX, yMm: yMm + deltaY }));
      expectEqualAreas(measureRoom(translated, walls), measureRoom(vertices, walls));
    }),
  );
});

it('gives a finite gross area of at least the net area for any mix of walls', () => {
  fc.assert(
    fc.property(walledRoom, ({ vertices, walls }) => {
      const { netMm2, grossMm2 } = measureRoom(vertices, walls);
      expect(grossMm2).toBeLessThan(Infinity);
      expect(grossMm2).toBeGreaterThanOrEqual(netMm2);
    }),
  );
});

it('agrees with the jsts mitre buffer on rectilinear rooms with uniform walls', () => {
  fc.assert(
    fc.property(rectilinearOutline, fc.integer({ min: 1, max: 600 }), (vertices, thicknessMm) => {
      const { grossMm2 } = measureRoom(vertices, buildWalls(vertices.length, thicknessMm));
      expect(grossMm2).toBeCloseTo(measureWithJsts(vertices, thicknessMm).grossAreaMm2, 0);
    }),
  );
});

it('agrees with jsts on the validity of outlines on a coarse grid', () => {
  const gridOutline = fc
    .uniqueArray(fc.nat(24), { minLength: 3, maxLength: 7 })
    .map((cells) => cells.map((cell) => ({ xMm: cell % 5, yMm: Math.floor(cell / 5) })));
  fc.assert(
    fc.property(gridOutline, (vertices) => {
      expect(validatePolygon(vertices) === null).toBe(measureWithJsts(vertices, 0).isValid);
    }),
  );
});
