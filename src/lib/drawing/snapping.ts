import { MM_PER_INCH, MM_PER_UNIT } from '@/lib/units/units';
import type { Vertex } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

import { roundVertex } from './edits';
import type { Viewport } from './viewport';

const MIN_GRID_SPACING_PX = 13;
/** Less than the grid spacing, so that the grid line beside a neighbour can still be selected. */
const ALIGNMENT_DISTANCE_PX = 9;

const METRIC_STEPS_MM = [10, 100, 1000, 10_000, 100_000].flatMap((mm) => [mm, 2 * mm, 5 * mm]);
const INCH_STEPS = [0.5, 1, 3, 6];
const WHOLE_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const YARD_STEPS = [0.01, 0.05, 0.1, 0.25, 0.5, ...WHOLE_STEPS];

const GRID_STEPS_MM: Record<Unit, readonly number[]> = {
  ftin: [
    ...INCH_STEPS.map((inches) => inches * MM_PER_INCH),
    ...WHOLE_STEPS.map((feet) => feet * MM_PER_UNIT.ftin),
  ],
  yd: YARD_STEPS.map((yards) => yards * MM_PER_UNIT.yd),
  m: METRIC_STEPS_MM,
  cm: METRIC_STEPS_MM,
  mm: METRIC_STEPS_MM,
};

/** Returns the millimetres of the finest round step in `unit` that a finger can still select. */
export function getGridStep(unit: Unit, { pixelsPerMm }: Viewport): number {
  const stepsMm = GRID_STEPS_MM[unit];
  return (
    stepsMm.find((stepMm) => stepMm * pixelsPerMm >= MIN_GRID_SPACING_PX) ?? Math.max(...stepsMm)
  );
}

/** Aligns each coordinate with a neighbour's if one is close, and otherwise with the grid. */
export function snapVertex(
  position: Vertex,
  neighbours: readonly Vertex[],
  unit: Unit,
  viewport: Viewport,
): Vertex {
  const stepMm = getGridStep(unit, viewport);

  function snapCoordinate(axis: keyof Vertex): number {
    const getDistanceMm = (neighbour: Vertex) => Math.abs(neighbour[axis] - position[axis]);
    const [nearest] = [...neighbours].sort(
      (left, right) => getDistanceMm(left) - getDistanceMm(right),
    );
    if (nearest && getDistanceMm(nearest) * viewport.pixelsPerMm <= ALIGNMENT_DISTANCE_PX) {
      return nearest[axis];
    }
    return Math.round(position[axis] / stepMm) * stepMm;
  }

  return roundVertex({ xMm: snapCoordinate('xMm'), yMm: snapCoordinate('yMm') });
}
