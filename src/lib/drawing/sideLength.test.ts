import { calculateNetArea } from '@/lib/geometry/roomAreas';
import { convertArea } from '@/lib/estimate/figures';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';
import { buildVertices } from '@dev/testing/builders';

import { dependsOnSketchedAngle, findUndeterminedSide } from './determinacy';
import { EMPTY_DRAWING, flipDrawing, getSideLength, listSideIndexes, rotateDrawing } from './edits';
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
  cutCorner: buildDrawing([[0, 0], [4000, 0], [5000, 1000], [5000, 4000], [0, 4000]]),
  tiltedCutCorner: buildDrawing([[0, 0], [3200, 2400], [3400, 3800], [1600, 6200], [-2400, 3200]]),
  trapezoid: buildDrawing([[0, 0], [4000, 0], [5000, 3000], [0, 3000]]),
  bay: { ...createTemplateDrawing('bay', 'm'), typedSideIndexes: [] },
  adjacentCuts: buildDrawing([[1000, 0], [4000, 0], [5000, 1000], [5000, 4000], [0, 4000], [0, 1000]]),
  oppositeCuts: buildDrawing([[0, 0], [4000, 0], [5000, 1000], [5000, 4000], [1000, 4000], [0, 3000]]),
  threeCuts: buildDrawing([[1000, 0], [4000, 0], [5000, 1000], [5000, 3000], [4000, 4000], [0, 4000], [0, 1000]]),
  gable: buildDrawing([[0, 0], [2000, -2000], [4000, 0], [4000, 3000], [0, 3000]]),
  line: buildDrawing([[0, 0], [3000, 4000]], false),
  dart: buildDrawing([[0, 0], [2000, 1000], [500, 3000], [6000, 1500]]),
};

function typeLengths(drawing: Drawing, lengthsMm: number[]): Drawing {
  return lengthsMm.reduce(
    (current, lengthMm, sideIndex) => setSideLength(current, sideIndex, lengthMm).drawing,
    drawing,
  );
}

/** Types the sides that "Next" visits from `startIndex`; none may need a confirmation. */
function typeUntilDetermined(sketch: Drawing, lengthsMm: number[], startIndex = 0) {
  let drawing = sketch;
  let sideIndex = findUndeterminedSide(drawing, startIndex);
  while (sideIndex !== null) {
    const change = setSideLength(drawing, sideIndex, lengthsMm[sideIndex]);
    expect(change.overwrittenSideIndexes).toEqual([]);
    drawing = change.drawing;
    sideIndex = findUndeterminedSide(drawing, sideIndex + 1);
  }
  return drawing;
}

/** Keeps the first vertex, so that the order of the sides is reversed. */
function reverseWinding(drawing: Drawing): Drawing {
  const [first, ...others] = drawing.vertices;
  return { ...drawing, vertices: [first, ...others.reverse()] };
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
    const drawing = { ...DRAWINGS.trapezoid, typedSideIndexes: [2, 3] };
    expect(setSideLength(drawing, 0, 3000).rotatedSideIndexes).toEqual([1]);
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

  it('refuses a length for which no candidate outline is valid', () => {
    const drawing = { ...DRAWINGS.dart, typedSideIndexes: [1, 2, 3] };
    expect(setSideLength(drawing, 2, 100)).toBeNull();
  });
});

describe('with slanted sides', () => {
  describe.each([
    ['cutCorner', [6000, 4243, 4000, 9000, 7000], '58.50'],
    ['cutCorner', [6000, 5000, 3000, 9000, 7000], '57.00'],
    ['tiltedCutCorner', [6000, 5000, 3000, 9000, 7000], '57.00'],
    ['trapezoid', [3000, 5000, 6000, 4000], '18.00'],
    ['bay', [1000, 1000, 2000, 1000, 1800, 5000, 6000, 5000], '32.08'],
    ['adjacentCuts', [4000, 5000, 2000, 7800, 5400, 1000], '40.56'],
    ['oppositeCuts', [6000, 5000, 3000, 7800, 1300, 6500], '56.70'],
    ['gable', [5000, 5000, 2000, 8000, 2000], '28.00'],
    ['rightTriangle', [5000, 5000, 6000], '12.00'],
  ])('%s typed as %j mm', (name, lengthsMm, expectedArea) => {
    const listAreas = (sketch: Drawing, sideLengthsMm: number[]) =>
      sideLengthsMm.map((_, index) => getArea(typeUntilDetermined(sketch, sideLengthsMm, index)));

    it(`gives ${expectedArea} sq m from every starting side`, () => {
      expect(new Set(listAreas(DRAWINGS[name], lengthsMm))).toEqual(new Set([expectedArea]));
    });

    it(`gives ${expectedArea} sq m in the opposite winding`, () => {
      const areas = listAreas(reverseWinding(DRAWINGS[name]), [...lengthsMm].reverse());
      expect(new Set(areas)).toEqual(new Set([expectedArea]));
    });

    it('no longer depends on a sketched angle', () => {
      expect(dependsOnSketchedAngle(typeUntilDetermined(DRAWINGS[name], lengthsMm))).toBe(false);
    });
  });

  it('keeps right angles exact when the length of the slanted side is rounded', () => {
    const { vertices } = typeLengths(DRAWINGS.cutCorner, [6000, 4243, 4000, 9000, 7000]);
    const [origin] = vertices;
    const offsetsMm = vertices.map(({ xMm, yMm }) => [xMm - origin.xMm, yMm - origin.yMm]);
    // prettier-ignore
    expect(offsetsMm.map((offset) => offset.map((mm) => Number(mm.toFixed(4))))).toEqual([[0, 0], [6000, 0], [9000, 3000], [9000, 7000], [0, 7000]]);
  });

  it('overwrites a slanted side that the other lengths contradict', () => {
    const drawing = typeLengths(DRAWINGS.cutCorner, [6000, 4243, 4000, 9000]);
    expect(setSideLength(drawing, 4, 7100).overwrittenSideIndexes).toEqual([1]);
  });

  it('moves no vertex for a rounded length of a calculated slanted side', () => {
    const drawing = { ...DRAWINGS.cutCorner, typedSideIndexes: [2, 3, 4, 0] };
    expect(setSideLength(drawing, 1, 1410).drawing.vertices).toEqual(drawing.vertices);
  });

  it('reverses the slope of a slanted side when the lengths require it', () => {
    expect(getArea(typeLengths(DRAWINGS.trapezoid, [6000, 5000, 3000, 4000]))).toBe('18.00');
  });
});

describe('dependsOnSketchedAngle', () => {
  it('is true while a side next to a cut corner is not typed', () => {
    expect(dependsOnSketchedAngle({ ...DRAWINGS.cutCorner, typedSideIndexes: [0, 3, 4] })).toBe(
      true,
    );
  });

  it.each(['threeCuts', 'oppositeCuts'])('is true for %s with every side typed', (name) => {
    const drawing = { ...DRAWINGS[name], typedSideIndexes: listSideIndexes(DRAWINGS[name]) };
    expect(dependsOnSketchedAngle(drawing)).toBe(true);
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

  it('finds a side whose parallel side is typed when a slanted side lies between them', () => {
    expect(findUndeterminedSide({ ...DRAWINGS.cutCorner, typedSideIndexes: [0, 1, 2] }, 3)).toBe(3);
  });

  it('needs all three sides of a triangle', () => {
    expect(findUndeterminedSide({ ...DRAWINGS.triangle, typedSideIndexes: [0, 1] }, 0)).toBe(2);
  });
});
