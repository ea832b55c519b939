import {
  buildPolygonRoom,
  buildProject,
  buildRectangleRoom,
  buildVertices,
  buildWalls,
} from '@dev/testing/builders';

const ROTUNDA = buildVertices(
  Array.from({ length: 40 }, (_, index) => {
    const angle = (index * 2 * Math.PI) / 40;
    return [Math.round(5000 * Math.cos(angle)), Math.round(5000 * Math.sin(angle))];
  }),
);

/** The longest names, the largest figures and the hardest shapes that a layout must hold. */
export const EXTREME_PROJECT = buildProject(
  {
    name: 'Riverside conference centre, east wing, second floor (north)',
    displayUnit: 'mm',
    currency: 'IDR',
    pricePerUnit: '9.25',
    bufferPct: '12.5',
    areaBasis: 'loaded',
    loadFactorPct: '25',
  },
  [
    buildPolygonRoom(ROTUNDA, {
      label: 'Rotunda with forty sides, below the dome',
      walls: buildWalls(40, 200),
    }),
    buildRectangleRoom(30_000, 500, {
      label: 'Corridor',
      priceOverride: '1.75',
      bufferOverride: '0',
    }),
  ],
);

export function buildLargeProject(roomCount: number) {
  const rooms = Array.from({ length: roomCount }, (_, index) =>
    buildRectangleRoom(3000 + (index % 7) * 450, 2500 + (index % 5) * 600, {
      label: `Room ${index + 1}`,
    }),
  );
  return buildProject(
    { name: 'Hotel refit', currency: 'EUR', pricePerUnit: '41.5', bufferPct: '10' },
    rooms,
  );
}
