import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { dependsOnSketchedAngle, findUndeterminedSide } from '@/lib/drawing/determinacy';
import type { EntryOutcome } from '@/lib/drawing/lengthEntry';
import { describeCurrentLength, describeSideChange } from '@/lib/drawing/lengthMessages';
import { convertArea } from '@/lib/estimate/figures';
import { getSideLetter } from '@/lib/format/sideLetter';
import { calculateNetArea } from '@/lib/geometry/roomAreas';
import { validatePolygon } from '@/lib/geometry/validation';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

interface LengthPreviewProps {
  drawing: Drawing;
  sideIndex: number;
  outcome: EntryOutcome;
  inputUnit: Unit;
  displayUnit: Unit;
}

/** Names the side that the typed length will change, and shows the area that it will give. */
export function LengthPreview({
  drawing,
  sideIndex,
  outcome,
  inputUnit,
  displayUnit,
}: LengthPreviewProps) {
  const { t } = useTranslation('drawing');
  const formatter = useFormatter();
  const previewDrawing = outcome.change?.drawing ?? drawing;
  const { vertices } = previewDrawing;
  const isAmbiguous =
    findUndeterminedSide(previewDrawing, 0) === null && dependsOnSketchedAngle(previewDrawing);
  const isRefused = outcome.status === 'refused';

  function getMessage(): string {
    if (outcome.change) return describeSideChange(outcome.change, inputUnit, formatter);
    return isRefused
      ? t('entry.refused')
      : describeCurrentLength(drawing, sideIndex, inputUnit, formatter);
  }

  const message = getMessage();
  // The field keeps the focus from side to side, so a screen reader does not read its new label.
  const fieldLabel = t('entry.label', { side: getSideLetter(sideIndex) });
  useAnnouncement(outcome.status === 'blank' ? `${fieldLabel}. ${message}` : message);
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText variant="small" tone={isRefused ? 'danger' : 'muted'} className="shrink">
        {message}
      </AppText>
      {validatePolygon(vertices) === null && (
        <AppText variant="label" className="font-title">
          {formatter.formatArea(convertArea(calculateNetArea(vertices), displayUnit), displayUnit)}
        </AppText>
      )}
      {isAmbiguous && (
        <AppText variant="small" tone="muted" className="w-full">
          {t('entry.sketchedAngles')}
        </AppText>
      )}
    </View>
  );
}
