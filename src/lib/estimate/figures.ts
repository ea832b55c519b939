import { padToMinorUnits } from '@/lib/currency/currency';
import type { Decimal } from '@/lib/decimal';
import type { Pricing } from '@/types/project.types';
import { AREA_BASES, type AreaBasis, type DecimalString, type Unit } from '@/types/value.types';

import { calculateBasisArea, type Estimate } from './estimate';
import { divideBySquareUnit } from './rounding';

const AREA_DECIMAL_PLACES = 2;

/** An estimate as it is shown: areas in the display unit, and lines that add up after rounding. */
export interface Figures {
  areas: Record<AreaBasis, DecimalString>;
  basisArea: DecimalString;
  wasteArea: DecimalString;
  quantity: DecimalString;
  baseCost: DecimalString;
  wasteCost: DecimalString;
  cost: DecimalString;
  /** False when nothing has a price, in which case screens lead with the area. */
  hasCost: boolean;
  /** Waste as a fraction of the quantity, from 0 to 1. Used only to draw bars. */
  wasteFraction: number;
}

function roundArea(areaMm2: Decimal, unit: Unit): Decimal {
  return divideBySquareUnit(areaMm2, unit, AREA_DECIMAL_PLACES);
}

export function convertArea(areaMm2: Decimal, unit: Unit): DecimalString {
  return roundArea(areaMm2, unit).toFixed(AREA_DECIMAL_PLACES);
}

export function calculateFigures(pricing: Pricing, estimate: Estimate): Figures {
  const { displayUnit, currency, loadFactorPct } = pricing;
  const getAreaMm2 = (basis: AreaBasis) => calculateBasisArea(estimate, basis, loadFactorPct);
  const basisArea = roundArea(getAreaMm2(pricing.areaBasis), displayUnit);
  const quantity = roundArea(estimate.quantityMm2, displayUnit);
  const wasteArea = quantity.minus(basisArea);
  return {
    areas: {
      net: convertArea(getAreaMm2('net'), displayUnit),
      gross: convertArea(getAreaMm2('gross'), displayUnit),
      loaded: convertArea(getAreaMm2('loaded'), displayUnit),
    },
    basisArea: basisArea.toFixed(AREA_DECIMAL_PLACES),
    wasteArea: wasteArea.toFixed(AREA_DECIMAL_PLACES),
    quantity: quantity.toFixed(AREA_DECIMAL_PLACES),
    baseCost: padToMinorUnits(estimate.baseCost.toFixed(), currency),
    wasteCost: padToMinorUnits(estimate.cost.minus(estimate.baseCost).toFixed(), currency),
    cost: padToMinorUnits(estimate.cost.toFixed(), currency),
    hasCost: !estimate.cost.isZero() || Number(pricing.pricePerUnit) > 0,
    wasteFraction: quantity.isZero() ? 0 : wasteArea.toNumber() / quantity.toNumber(),
  };
}

/** The bases shown beside the active one. At a load factor of 0, loaded would repeat gross. */
export function listOtherBases({ areaBasis, loadFactorPct }: Pricing): AreaBasis[] {
  return AREA_BASES.filter(
    (basis) => basis !== areaBasis && (basis !== 'loaded' || Number(loadFactorPct) > 0),
  );
}
