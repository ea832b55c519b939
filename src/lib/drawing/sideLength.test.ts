import { calculateNetArea } from '@/lib/geometry/roomAreas';
import { convertArea } from '@/lib/estimate/figures';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';
import { buildVertices } from '@dev/testing/builders';

import { EMPTY_DRAWING, flipDrawing, getSideLength, rotateDrawing } from './edits';
import { findUndeterminedSide } from './parallelSides';
import { setSideLength } from './sideLength';
import { createTemplateDrawing } from './templates';

const L_SHAPE = createTemplateDrawing('lShape', 'm');
const U_SHAPE = createTemplateDrawing('uShape', 'm');

function buildDrawing(coordinatesMm: [number, number][], isClosed = true): Drawing {
  return { ...EMPTY_DRAWING, vertices: buildVertices(coordinatesMm), isClosed };
}

// prettier-ignore
const DRAWINGS = {
  triangle: buildDrawing([[0, 0], [5000, 500], [2000, 3500]]),
  rightTriangle: buildDrawing([[0, 0], [4000, 0], [4000, 3000]]),
  tiltedSquare: buildDrawing([[0, 0], [4000, 3000], [1000, 7000], [-3000, 4000]]),
  line: buildDrawing([[0, 0], [3000, 4000]], false),
  dart: buildDrawing([[0, 0], [2000, 1000], [500, 3000], [6000, 1500]]),
};

function typeLengths(drawing: Drawing, lengthsMm: number[]): Drawing {
  return lengthsMm.reduce(
    (current, lengthMm, sideIndex) => setSideLength(current, sideIndex, lengthMm).drawing,
    drawing,
  );
}

function getArea({ vertices }: Drawing, unit: Unit = 'm'): string {
  return convertArea(calculateNetArea(vertices), unit);
}

function getLengths(drawing: Drawing): number[] {
  return drawing.vertices.map((_, sideIndex) => Math.round(getSideLength(drawing, sideIndex)));
}

describe('with a parallel side', () => {
  const imperialL = createTemplateDrawing('lShape', 'ftin');

  it.each([
    ['as it starts', imperialL],
    ['rotated', rotateDrawing(imperialL)],
    ['flipped', flipDrawing(imperialL)],
  ])('gives 278 sq ft for 20, 10, 7 and 6 ft on the L-shape %s', (_, drawing) => {
    expect(getArea(typeLengths(drawing, [6096, 3048, 2133.6, 1828.8]), 'ftin')).toBe('278.00');
  });

  it('gives 20.40 sq m when a 5 m side of a 5 by 4 m room becomes 5.1 m', () => {
    expect(getArea(typeLengths(createTemplateDrawing('rectangle', 'm'), [5100]))).toBe('20.40');
  });

  it('keeps the right angles of an outline that is off the axes', () => {
    expect(getArea(typeLengths(DRAWINGS.tiltedSquare, [7000, 2000]))).toBe('14.00');
  });

  it('resizes the nearest parallel side', () => {
    expect(setSideLength(U_SHAPE, 2, 2500).resizedSideIndexes).toEqual([4]);
  });

  it('prefers a side that is not typed to a nearer typed side', () => {
    const drawing = { ...U_SHAPE, typedSideIndexes: [0, 4] };
    expect(setSideLength(drawing, 2, 2500).resizedSideIndexes).toEqual([6]);
  });

  it('overwrites the side typed longest ago when every parallel side is typed', () => {
    const drawing = { ...L_SHAPE, typedSideIndexes: [4, 2] };
    expect(setSideLength(drawing, 0, 7000).overwrittenSideIndexes).toEqual([4]);
  });

  it('no longer counts an overwritten side as typed', () => {
    const drawing = { ...L_SHAPE, typedSideIndexes: [0, 4, 2] };
    expect(setSideLength(drawing, 0, 7000).drawing.typedSideIndexes).toEqual([2, 0]);
  });

  it('skips a side that would vanish', () => {
    expect(getLengths(typeLengths(L_SHAPE, [4000]))).toEqual([4000, 2000, 2000, 2000, 2000, 4000]);
  });

  it('avoids deepening a notch through the opposite wall', () => {
    const { drawing } = setSideLength(U_SHAPE, 1, 5000);
    expect(getLengths(drawing)).toEqual([2000, 5000, 2000, 2000, 2000, 4000, 6000, 7000]);
  });

  it('shares the difference when no single side can absorb it', () => {
    expect(getLengths(typeLengths(L_SHAPE, [1500]))).toEqual([1500, 2000, 500, 2000, 1000, 4000]);
  });

  it('stretches the outline when every shift would make edges cross', () => {
    const { drawing } = setSideLength(U_SHAPE, 5, 600);
    expect(getLengths(drawing)).toEqual([2000, 300, 2000, 300, 2000, 600, 6000, 600]);
  });

  it('moves no vertex when the length is unchanged', () => {
    expect(setSideLength(L_SHAPE, 0, 6000).drawing.vertices).toEqual(L_SHAPE.vertices);
  });
});

describe('without a parallel side', () => {
  it.each([true, false])('gives 6 sq m for 3, 4 and 5 m when isClosed is %s', (isClosed) => {
    expect(getArea(typeLengths({ ...DRAWINGS.triangle, isClosed }, [3000, 4000, 5000]))).toBe(
      '6.00',
    );
  });

  it('moves the end vertex along the side', () => {
    expect(typeLengths(DRAWINGS.line, [10_000]).vertices[1]).toEqual({ xMm: 6000, yMm: 8000 });
  });

  it('reports the side whose angle changes', () => {
    expect(setSideLength(DRAWINGS.rightTriangle, 0, 6000).turnedSideIndex).toBe(1);
  });

  it('overwrites the next side when the lengths cannot form a triangle', () => {
    const drawing = typeLengths(DRAWINGS.triangle, [3000, 4000]);
    expect(setSideLength(drawing, 2, 9000).overwrittenSideIndexes).toEqual([0]);
  });

  it('lets the closing edge of an open outline absorb the difference', () => {
    const drawing = { ...DRAWINGS.rightTriangle, isClosed: false };
    expect(setSideLength(drawing, 0, 6000).resizedSideIndexes).toEqual([2]);
  });

  it('closes an open outline when its closing edge is typed', () => {
    const drawing = { ...DRAWINGS.rightTriangle, isClosed: false };
    expect(setSideLength(drawing, 2, 5500).drawing.isClosed).toBe(true);
  });

  it('refuses a length that would make edges cross', () => {
    expect(setSideLength(DRAWINGS.dart, 0, 9000)).toBeNull();
  });
});

describe('findUndeterminedSide', () => {
  it('finds none once four consecutive sides of an L-shape are typed', () => {
    expect(findUndeterminedSide({ ...L_SHAPE, typedSideIndexes: [0, 1, 2, 3] }, 4)).toBeNull();
  });

  it('skips a side that its parallel sides determine', () => {
    expect(findUndeterminedSide({ ...L_SHAPE, typedSideIndexes: [0, 2] }, 4)).toBe(5);
  });

  it('continues from the last side to the first', () => {
    expect(findUndeterminedSide({ ...L_SHAPE, typedSideIndexes: [5] }, 6)).toBe(0);
  });

  it('needs all three sides of a triangle', () => {
    expect(findUndeterminedSide({ ...DRAWINGS.triangle, typedSideIndexes: [0, 1] }, 0)).toBe(2);
  });
});
