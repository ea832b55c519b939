import { getMinorUnits } from '@/lib/currency/currency';
import { Decimal } from '@/lib/decimal';
import { calculateRoomAreas, type RoomAreas } from '@/lib/geometry/roomAreas';
import type { Pricing } from '@/types/project.types';
import type { Room, RoomShape } from '@/types/room.types';
import type { AreaBasis, DecimalString } from '@/types/value.types';

import { divideBySquareUnit } from './rounding';

/** The room fields that an estimate depends on. */
type MeasuredRoom = RoomShape & Pick<Room, 'walls' | 'priceOverride' | 'bufferOverride'>;

/** Areas are unrounded. Costs are rounded per room to the currency's minor units. */
export interface Estimate extends RoomAreas {
  quantityMm2: Decimal;
  /** The cost at a buffer of 0%. */
  baseCost: Decimal;
  cost: Decimal;
}

const ZERO = new Decimal(0);
const ONE_PERCENT = new Decimal('0.01');

const EMPTY_ESTIMATE: Estimate = {
  netAreaMm2: ZERO,
  grossAreaMm2: ZERO,
  quantityMm2: ZERO,
  baseCost: ZERO,
  cost: ZERO,
};

/** Rooms are immutable, so a change of pricing never repeats the geometry. */
const areasByRoom = new WeakMap<MeasuredRoom, RoomAreas>();

function getRoomAreas(room: MeasuredRoom): RoomAreas {
  let areas = areasByRoom.get(room);
  if (!areas) {
    areas = calculateRoomAreas(room);
    areasByRoom.set(room, areas);
  }
  return areas;
}

function addPercentage(value: Decimal, pct: DecimalString): Decimal {
  return value.times(ONE_PERCENT.times(pct).plus(1));
}

export function calculateBasisArea(
  areas: RoomAreas,
  areaBasis: AreaBasis,
  loadFactorPct: DecimalString,
): Decimal {
  if (areaBasis === 'net') return areas.netAreaMm2;
  if (areaBasis === 'gross') return areas.grossAreaMm2;
  return addPercentage(areas.grossAreaMm2, loadFactorPct);
}

export function getEffectivePrice(pricing: Pricing, room: MeasuredRoom): DecimalString {
  return room.priceOverride ?? pricing.pricePerUnit;
}

/** A price override of 0 counts: the room is free of charge, not unpriced. */
export function hasRoomPrice(pricing: Pricing, room: MeasuredRoom): boolean {
  return room.priceOverride !== null || Number(pricing.pricePerUnit) > 0;
}

export function getEffectiveBuffer(pricing: Pricing, room: MeasuredRoom): DecimalString {
  return room.bufferOverride ?? pricing.bufferPct;
}

export function calculateRoomEstimate(pricing: Pricing, room: MeasuredRoom): Estimate {
  const areas = getRoomAreas(room);
  const basisAreaMm2 = calculateBasisArea(areas, pricing.areaBasis, pricing.loadFactorPct);
  const quantityMm2 = addPercentage(basisAreaMm2, getEffectiveBuffer(pricing, room));
  const price = new Decimal(getEffectivePrice(pricing, room));
  const minorUnits = getMinorUnits(pricing.currency);
  return {
    netAreaMm2: areas.netAreaMm2,
    grossAreaMm2: areas.grossAreaMm2,
    quantityMm2,
    baseCost: divideBySquareUnit(basisAreaMm2.times(price), pricing.displayUnit, minorUnits),
    cost: divideBySquareUnit(quantityMm2.times(price), pricing.displayUnit, minorUnits),
  };
}

export function combineEstimates(
  left: Estimate,
  operation: 'plus' | 'minus',
  right: Estimate,
): Estimate {
  return {
    netAreaMm2: left.netAreaMm2[operation](right.netAreaMm2),
    grossAreaMm2: left.grossAreaMm2[operation](right.grossAreaMm2),
    quantityMm2: left.quantityMm2[operation](right.quantityMm2),
    baseCost: left.baseCost[operation](right.baseCost),
    cost: left.cost[operation](right.cost),
  };
}

export function sumEstimates(estimates: readonly Estimate[]): Estimate {
  return estimates.reduce(
    (total, estimate) => combineEstimates(total, 'plus', estimate),
    EMPTY_ESTIMATE,
  );
}

export function calculateProjectEstimate(
  pricing: Pricing,
  rooms: readonly MeasuredRoom[],
): Estimate {
  return sumEstimates(rooms.map((room) => calculateRoomEstimate(pricing, room)));
}
