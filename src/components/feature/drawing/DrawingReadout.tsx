import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Figure } from '@/components/ui/Figure';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { getVisibleDrawing } from '@/lib/drawing/editorState';
import { convertArea } from '@/lib/estimate/figures';
import { calculatePerimeter } from '@/lib/geometry/outline';
import { calculateNetArea } from '@/lib/geometry/roomAreas';
import { validatePolygon } from '@/lib/geometry/validation';
import { MAX_LENGTH_MM, type Unit } from '@/types/value.types';

import { ReadoutPill } from './ReadoutPill';

/** The live area and perimeter, or what keeps the outline from being a room. */
export function DrawingReadout({
  editor,
  displayUnit,
}: {
  editor: DrawingEditor;
  displayUnit: Unit;
}) {
  const { t } = useTranslation('drawing');
  const { formatArea, formatLength, formatNumber, getAreaUnit } = useFormatter();
  const { vertices } = useStore(editor.store, getVisibleDrawing);
  const unit = useStore(editor.store, (state) => state.unit);
  const isHeld = useStore(editor.store, (state) => state.gesture?.kind === 'hold');
  if (isHeld) return <ReadoutPill title={t('hold')} isWarning />;

  const problem = validatePolygon(vertices);
  if (problem === 'tooFewVertices') return <ReadoutPill title={t('problems.tooFewVertices')} />;
  if (problem) {
    const advice = t(`problems.${problem}.advice`, { maximum: formatLength(MAX_LENGTH_MM, unit) });
    return <ReadoutPill title={t(`problems.${problem}.title`)} detail={advice} isWarning />;
  }

  const area = convertArea(calculateNetArea(vertices), displayUnit);
  const perimeter = formatLength(calculatePerimeter(vertices), unit);
  return (
    <ReadoutPill
      title={formatArea(area, displayUnit)}
      detail={t('perimeter', { length: perimeter })}
    >
      <Figure
        value={formatNumber(area)}
        unit={getAreaUnit(displayUnit)}
        size="medium"
        testID="drawing-area"
      />
    </ReadoutPill>
  );
}
