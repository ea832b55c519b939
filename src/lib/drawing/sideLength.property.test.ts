import * as fc from 'fast-check';

import type { Drawing } from '@/types/drawing.types';

import { getSideLength, listSideIndexes } from './edits';
import { findUndeterminedSide } from './parallelSides';
import { setSideLength } from './sideLength';
import { createTemplateDrawing } from './templates';

const partLengths = fc.array(
  fc.integer({ min: 3, max: 120 }).map((decimetres) => decimetres * 100),
  { minLength: 6, maxLength: 6 },
);

/** Turns six free lengths into the side lengths of a real room of each shape. */
const SIDE_LENGTH_BUILDERS = {
  rectangle: ([length, width]) => [length, width, length, width],
  lShape: ([left, right, top, bottom]) => [left + right, top, right, bottom, left, top + bottom],
  uShape: ([left, middle, right, leftArm, rightArm, base]) => [
    left,
    leftArm,
    middle,
    rightArm,
    right,
    rightArm + base,
    left + middle + right,
    leftArm + base,
  ],
  tShape: ([left, middle, right, top, stem]) => [
    left + middle + right,
    top,
    right,
    stem,
    middle,
    stem,
    left,
    top,
  ],
};

/** Types the sides that "Next" visits. Returns null if a step is refused or needs confirmation. */
function typeUntilDetermined(template: Drawing, lengthsMm: number[], startIndex: number) {
  let drawing = template;
  let sideIndex = findUndeterminedSide(drawing, startIndex);
  while (sideIndex !== null) {
    const change = setSideLength(drawing, sideIndex, lengthsMm[sideIndex]);
    if (!change || change.overwrittenSideIndexes.length > 0) return null;
    drawing = change.drawing;
    sideIndex = findUndeterminedSide(drawing, sideIndex + 1);
  }
  return listSideIndexes(drawing).map((index) => Math.round(getSideLength(drawing, index)));
}

it.each(Object.entries(SIDE_LENGTH_BUILDERS))(
  'reaches any real %s starting on side A, B, C or D',
  (name, buildLengths) => {
    fc.assert(
      fc.property(partLengths.map(buildLengths), fc.nat(3), (lengthsMm, startIndex) => {
        expect(
          typeUntilDetermined(createTemplateDrawing(name, 'm'), lengthsMm, startIndex),
        ).toEqual(lengthsMm);
      }),
      { seed: 20_270_108, numRuns: 500 },
    );
  },
);
