import { useMemo } from 'react';

import { BUFFER_PRESETS } from '@/lib/estimate/bufferPresets';
import { sumEstimates, type Estimate } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import { groupRoomsByPrice } from '@/lib/estimate/priceGroups';
import type { ProjectContents } from '@/types/project.types';
import type { DecimalString } from '@/types/value.types';

import { useSlicedEstimates } from './useSlicedEstimates';

const COMPARED_PRESETS = BUFFER_PRESETS.filter((pct) => pct !== '0');

export type BufferPreview = ReturnType<typeof useBufferPreview>;

/** The project's figures at `bufferPct`, by price and at each preset. Pending figures are null. */
export function useBufferPreview(
  { project, rooms }: ProjectContents,
  bufferPct: DecimalString | null,
) {
  const groups = useMemo(() => groupRoomsByPrice(project, rooms), [project, rooms]);
  const groupEstimates = useSlicedEstimates(
    useMemo(
      () =>
        bufferPct === null
          ? []
          : groups.map((group) => ({ pricing: { ...project, bufferPct }, rooms: group.rooms })),
      [bufferPct, groups, project],
    ),
  );
  const presetEstimates = useSlicedEstimates(
    useMemo(
      () => COMPARED_PRESETS.map((pct) => ({ pricing: { ...project, bufferPct: pct }, rooms })),
      [project, rooms],
    ),
  );
  const getFigures = (estimate?: Estimate) =>
    estimate ? calculateFigures(project, estimate) : null;

  return {
    figures:
      groupEstimates && bufferPct !== null
        ? calculateFigures(project, sumEstimates(groupEstimates))
        : null,
    priceGroups: groups.map((group, groupIndex) => ({
      ...group,
      figures: getFigures(groupEstimates?.[groupIndex]),
    })),
    presets: COMPARED_PRESETS.map((pct, presetIndex) => ({
      pct,
      figures: getFigures(presetEstimates?.[presetIndex]),
    })),
  };
}
