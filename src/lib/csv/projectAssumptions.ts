import type { Pricing } from '@/types/project.types';
import { UNITS, type Unit } from '@/types/value.types';

import type { ProjectAssumption } from './csvImport.types';
import type { RowGroup } from './rowGroups';
import type { ParsedRow } from './rowParser';

/** A rectangle this small suggests meters or feet typed into the millimeter columns. */
const TINY_ROOM_MAX_MM = 100;

function isTinyRoom({ room }: ParsedRow): boolean {
  if (room?.shape.shapeKind !== 'rect') return false;
  return Math.max(room.shape.lengthMm, room.shape.widthMm) < TINY_ROOM_MAX_MM;
}

function differsFrom(value: string | undefined, projectValue: string): boolean {
  return value !== undefined && value !== projectValue;
}

function findDefaultedValues({ firstValues }: RowGroup): ProjectAssumption[] {
  const { displayUnit, unit, projectPrice, price, projectBuffer, buffer, areaBasis } = firstValues;
  const assumptions: ProjectAssumption[] = [];
  if (!displayUnit) assumptions.push({ code: unit ? 'unitFromRow' : 'defaultUnit' });
  if (!firstValues.currency) assumptions.push({ code: 'assumedCurrency' });
  if (!projectPrice) assumptions.push({ code: price ? 'priceFromRow' : 'noPrice' });
  if (!projectBuffer) assumptions.push({ code: buffer ? 'bufferFromRow' : 'noBuffer' });
  if (!areaBasis) assumptions.push({ code: 'netBasis' });
  if (areaBasis === 'loaded' && !firstValues.loadFactor) assumptions.push({ code: 'noLoadFactor' });
  return assumptions;
}

/** Lists every value of `pricing`, and every override, that the file does not state outright. */
export function findProjectAssumptions(group: RowGroup, pricing: Pricing): ProjectAssumption[] {
  const { rows } = group;
  const { pricePerUnit, bufferPct } = pricing;
  const assumptions = findDefaultedValues(group);
  if (rows.some((row) => differsFrom(row.projectPrice?.amount, pricePerUnit))) {
    assumptions.push({ code: 'mixedProjectPrices' });
  }
  if (rows.some((row) => differsFrom(row.projectBuffer, bufferPct))) {
    assumptions.push({ code: 'mixedProjectBuffers' });
  }
  const countRooms = (predicate: (row: ParsedRow) => boolean) =>
    rows.filter((row) => row.room && predicate(row)).length;
  const roomAssumptions = [
    {
      code: 'priceOverrides',
      count: countRooms(
        (row) => !row.hasPriceOverride && differsFrom(row.price?.amount, pricePerUnit),
      ),
    },
    {
      code: 'bufferOverrides',
      count: countRooms((row) => !row.hasBufferOverride && differsFrom(row.buffer, bufferPct)),
    },
    { code: 'tinyRooms', count: countRooms(isTinyRoom) },
  ] as const;
  return [...assumptions, ...roomAssumptions.filter(({ count }) => count > 0)];
}

export function findPriceUnitOptions({ rows, firstValues }: RowGroup): readonly Unit[] {
  if (firstValues.displayUnit || !(firstValues.price ?? firstValues.projectPrice)) return [];
  if (!firstValues.unit) return UNITS;
  const units = UNITS.filter((unit) => rows.some((row) => row.unit === unit));
  return units.length > 1 ? units : [];
}
