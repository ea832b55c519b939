import { convertPrice } from '@/lib/units/units';
import type { ProjectContents } from '@/types/project.types';
import type { DecimalString, Unit } from '@/types/value.types';

/** `convert` keeps the total the same. `keep` keeps the number and relabels its unit. */
export type PriceResolution = 'convert' | 'keep';

/** A price of 0 is the same in every unit, and needs no review. */
export function needsPriceReview(
  price: DecimalString | null,
  priceUnit: Unit | null,
  displayUnit: Unit,
): boolean {
  return price !== null && priceUnit !== null && priceUnit !== displayUnit && Number(price) > 0;
}

/** Returns the unit of the first price that was entered for a unit other than the display unit. */
export function findUnreviewedPriceUnit({ project, rooms }: ProjectContents): Unit | null {
  const { pricePerUnit, priceUnit, displayUnit } = project;
  if (needsPriceReview(pricePerUnit, priceUnit, displayUnit)) return priceUnit;
  const room = rooms.find(({ priceOverride, priceOverrideUnit }) =>
    needsPriceReview(priceOverride, priceOverrideUnit, displayUnit),
  );
  return room?.priceOverrideUnit ?? null;
}

export function resolvePrice(
  price: DecimalString,
  priceUnit: Unit,
  displayUnit: Unit,
  resolution: PriceResolution,
): DecimalString {
  return resolution === 'convert' ? convertPrice(price, priceUnit, displayUnit) : price;
}

/** Labels every price with the display unit. An unchanged room keeps its identity. */
export function resolvePriceUnits(
  { project, rooms }: ProjectContents,
  resolution: PriceResolution,
): ProjectContents {
  const { displayUnit } = project;
  return {
    project: {
      ...project,
      pricePerUnit: resolvePrice(project.pricePerUnit, project.priceUnit, displayUnit, resolution),
      priceUnit: displayUnit,
    },
    rooms: rooms.map((room) => {
      const priceUnit = room.priceOverrideUnit ?? displayUnit;
      if (room.priceOverride === null || priceUnit === displayUnit) return room;
      const priceOverride = resolvePrice(room.priceOverride, priceUnit, displayUnit, resolution);
      return { ...room, priceOverride, priceOverrideUnit: displayUnit };
    }),
  };
}
