import { getCyclicItem } from '@/lib/geometry/cyclic';
import type { Direction } from '@/lib/geometry/outline';
import {
  calculateCrossProduct,
  calculateDotProduct,
  calculateMagnitude,
  rotateVector,
  scaleVector,
  sumVectors,
  type Vector,
} from '@/lib/geometry/vector';

/** What the solver may change. Every other length and direction is a constraint. */
export interface Unknowns {
  resizableIndexes: readonly number[];
  /** Sides whose length changes only slightly, by what the other unknowns cannot absorb. */
  approximateIndexes?: readonly number[];
  /** The sides in a group rotate by the same angle. */
  rotatableGroups: readonly (readonly number[])[];
}

/** One unknown: a relative change of length, or a rotation. */
interface Variable {
  sideIndexes: readonly number[];
  /** The change in the sum of the sides per unit of the variable. */
  derivative: Vector;
  applyStep: (side: Vector, step: number) => Vector;
}

/** Below the resolution at which vertices are stored. */
const MAX_RESIDUAL_MM = 0.000_02;
const MAX_ITERATION_COUNT = 100;
/** Small steps keep lengths positive and converge on the solution nearest to the sketch. */
const MAX_STEP = 0.25;
/** Above 0, so that a side can rotate across an axis when no other variable closes the outline. */
const MIN_ROTATION_UNIT_RAD = 0.01;
/** The relative change of an approximate side's length per unit of its variable. */
const APPROXIMATE_LENGTH_UNIT = 0.001;
/** Keeps the system solvable when all derivatives are parallel. */
const REGULARIZATION_FACTOR = 1e-9;

function createLengthVariable(sides: readonly Vector[], sideIndex: number, unit = 1): Variable {
  return {
    sideIndexes: [sideIndex],
    derivative: scaleVector(getCyclicItem(sides, sideIndex), unit),
    applyStep: (vector, step) => scaleVector(vector, 1 + step * unit),
  };
}

/** The unit shrinks near `axis` and its normal, so that a side stays in its sketched quadrant. */
function createRotationVariable(
  sides: readonly Vector[],
  sideIndexes: readonly number[],
  axis: Direction,
): Variable {
  const chord = sumVectors(sideIndexes.map((sideIndex) => getCyclicItem(sides, sideIndex)));
  const chordMm = calculateMagnitude(chord);
  const obliqueness =
    Math.abs(calculateDotProduct(axis, chord) * calculateCrossProduct(axis, chord)) / chordMm ** 2;
  const unitRad = Math.max(obliqueness, MIN_ROTATION_UNIT_RAD);
  return {
    sideIndexes,
    derivative: scaleVector({ x: -chord.y, y: chord.x }, unitRad),
    applyStep: (vector, step) => rotateVector(vector, step * unitRad),
  };
}

/** Returns the steps of least norm that cancel `residual` to first order. */
function calculateNewtonSteps(variables: readonly Variable[], residual: Vector): number[] {
  const matrix = { xx: 0, xy: 0, yy: 0 };
  for (const { derivative } of variables) {
    matrix.xx += derivative.x * derivative.x;
    matrix.xy += derivative.x * derivative.y;
    matrix.yy += derivative.y * derivative.y;
  }
  const regularization = REGULARIZATION_FACTOR * (matrix.xx + matrix.yy);
  matrix.xx += regularization;
  matrix.yy += regularization;

  const determinant = matrix.xx * matrix.yy - matrix.xy ** 2;
  const multiplier = {
    x: (matrix.xy * residual.y - matrix.yy * residual.x) / determinant,
    y: (matrix.xy * residual.x - matrix.xx * residual.y) / determinant,
  };
  return variables.map(({ derivative }) => calculateDotProduct(derivative, multiplier));
}

/**
 * Adjusts the unknowns by damped Newton iteration until the side vectors sum to zero, which closes
 * the outline. Returns null when the iteration does not converge.
 */
export function solveClosure(
  initialSides: readonly Vector[],
  { resizableIndexes, approximateIndexes = [], rotatableGroups }: Unknowns,
  axis: Direction,
): Vector[] | null {
  const sides = [...initialSides];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const residual = sumVectors(sides);
    if (calculateMagnitude(residual) < MAX_RESIDUAL_MM) return sides;

    const variables = [
      ...resizableIndexes.map((sideIndex) => createLengthVariable(sides, sideIndex)),
      ...approximateIndexes.map((sideIndex) =>
        createLengthVariable(sides, sideIndex, APPROXIMATE_LENGTH_UNIT),
      ),
      ...rotatableGroups.map((group) => createRotationVariable(sides, group, axis)),
    ];
    const steps = calculateNewtonSteps(variables, residual);
    const largestStep = Math.max(0, ...steps.map(Math.abs));
    if (largestStep === 0 || !Number.isFinite(largestStep)) return null;

    const damping = Math.min(1, MAX_STEP / largestStep);
    variables.forEach(({ sideIndexes, applyStep }, variableIndex) => {
      const step = damping * getCyclicItem(steps, variableIndex);
      for (const index of sideIndexes) sides[index] = applyStep(getCyclicItem(sides, index), step);
    });
  }
  return null;
}
