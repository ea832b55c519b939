import * as fc from 'fast-check';

import { calculateNetArea } from '@/lib/geometry/roomAreas';
import type { Drawing } from '@/types/drawing.types';
import { buildVertices } from '@dev/testing/builders';

import { dependsOnSketchedAngle, findUndeterminedSide } from './determinacy';
import { EMPTY_DRAWING, getSideLength, listSideIndexes } from './edits';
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
  return drawing;
}

function listLengths(drawing: Drawing): number[] {
  return listSideIndexes(drawing).map((index) => getSideLength(drawing, index));
}

it.each(Object.entries(SIDE_LENGTH_BUILDERS))(
  'reaches any real %s starting on side A, B, C or D',
  (name, buildLengths) => {
    fc.assert(
      fc.property(partLengths.map(buildLengths), fc.nat(3), (lengthsMm, startIndex) => {
        const drawing = typeUntilDetermined(
          createTemplateDrawing(name, 'm'),
          lengthsMm,
          startIndex,
        );
        expect(listLengths(drawing).map(Math.round)).toEqual(lengthsMm);
      }),
      { seed: 20_270_108, numRuns: 500 },
    );
  },
);

/** Turns free lengths into the vertices of a room of each shape. */
// prettier-ignore
const SLANTED_OUTLINE_BUILDERS = {
  triangle: ([base, apexX, height]) => [[0, 0], [base, 0], [apexX + 50, height]],
  trapezoid: ([top, run, height]) => [[0, 0], [top, 0], [top + run, height], [0, height]],
  cutCorner: ([top, run, rise, right]) =>
    [[0, 0], [top, 0], [top + run, rise], [top + run, rise + right], [0, rise + right]],
  bay: ([left, leftRun, front, rightRun, right, depth, width]) => [
    [-leftRun - left, 0], [-leftRun, 0], [0, -depth], [front, -depth], [front + rightRun, 0],
    [front + rightRun + right, 0], [front + rightRun + right, width], [-leftRun - left, width],
  ],
  adjacentCuts: ([top, leftRun, leftRise, rightRun, rightRise, base]) => [
    [0, 0], [top, 0], [top + rightRun, rightRise], [top + rightRun, leftRise + rightRise + base],
    [-leftRun, leftRise + rightRise + base], [-leftRun, leftRise],
  ],
  oppositeCuts: ([top, topRun, topRise, side, bottomRun, bottomRise]) => [
    [-bottomRun, 0], [top, 0], [top + topRun, topRise], [top + topRun, topRise + side + bottomRise],
    [0, topRise + side + bottomRise], [-bottomRun, topRise + side],
  ],
};

/** A true length, and its sketch at 50% to 200% of that length on a 500 mm grid. */
const sketchedPart = fc
  .tuple(fc.integer({ min: 3, max: 60 }), fc.integer({ min: 50, max: 200 }))
  .map(([decimetres, scalePct]) => ({
    trueMm: decimetres * 100,
    sketchMm: Math.ceil((decimetres * scalePct) / 500) * 500,
  }));

it.each(Object.entries(SLANTED_OUTLINE_BUILDERS))(
  'gives the true area of a roughly sketched %s from any side, in either winding',
  (name, buildCoordinates) => {
    const sketchedParts = fc.array(sketchedPart, { minLength: 7, maxLength: 7 });
    fc.assert(
      fc.property(sketchedParts, fc.nat(7), fc.boolean(), (parts, startIndex, isReversed) => {
        const [room, sketch] = ['trueMm', 'sketchMm'].map((key) => {
          const vertices = buildVertices(buildCoordinates(parts.map((part) => part[key])));
          if (isReversed) vertices.reverse();
          return { ...EMPTY_DRAWING, vertices, isClosed: true };
        });
        const drawing = typeUntilDetermined(sketch, listLengths(room), startIndex);
        // Only this shape has lengths that fit two rooms.
        fc.pre(name !== 'oppositeCuts' || !dependsOnSketchedAngle(drawing));
        const errorMm2 = calculateNetArea(drawing.vertices).minus(calculateNetArea(room.vertices));
        expect(errorMm2.abs().toNumber()).toBeLessThan(1000);
      }),
      { seed: 20_270_108, numRuns: 300 },
    );
  },
);
