import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { RectangleFractionBar } from '@/components/shared/fields/RectangleFields';
import { FigureRow } from '@/components/shared/totals/FigureRow';
import { LabelledFigure } from '@/components/shared/totals/LabelledFigure';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { RectangleFocus } from '@/hooks/forms/useRectangleFocus';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { getEffectiveBuffer } from '@/lib/estimate/estimate';
import { GUTTER_PX } from '@/theme/tokens';
import type { DecimalString } from '@/types/value.types';

/** The live figures and the save button, below the form. */
export function RoomSummary({
  editor: { project, room, figures },
  onSave,
}: {
  editor: RoomEditor;
  onSave: () => Promise<void>;
}) {
  const { t } = useTranslation(['rooms', 'common']);
  const { formatMoney, formatNumber, formatPercent, getAreaUnit } = useFormatter();
  const noValue = t('common:noValue');
  const getAreaProps = (area: DecimalString | undefined) =>
    area === undefined
      ? { value: noValue }
      : { value: formatNumber(area), unit: getAreaUnit(project.displayUnit) };
  const quantityLabel = room
    ? t('summary.quantity', {
        basis: t(`common:basis.name.${project.areaBasis}`),
        buffer: formatPercent(getEffectiveBuffer(project, room)),
      })
    : t('common:totals.toOrder');

  return (
    <>
      <FigureRow
        insetPx={GUTTER_PX}
        figures={[
          {
            ...getAreaProps(figures?.areas.net),
            label: t('common:basis.name.net'),
            testID: 'room-net',
          },
          { ...getAreaProps(figures?.quantity), label: quantityLabel, tone: 'wasteText' },
          {
            ...getAreaProps(figures?.areas.gross),
            label: t('common:basis.name.gross'),
            tone: 'muted',
            testID: 'room-gross',
          },
        ]}
      />
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <LabelledFigure
          label={t('summary.cost')}
          size="medium"
          value={figures ? formatMoney(figures.cost, project.currency) : noValue}
          testID="room-cost"
        />
        <Button label={t('save')} className="min-w-[46%]" onPress={onSave} />
      </View>
    </>
  );
}

interface RoomKeyboardToolbarProps {
  editor: RoomEditor;
  focus: RectangleFocus;
  /** Without it, the last button only hides the keyboard. */
  onSaveAndAdd?: () => Promise<void>;
}

/** Replaces the summary while the keyboard is up. */
export function RoomKeyboardToolbar({ editor, focus, onSaveAndAdd }: RoomKeyboardToolbarProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const { formatArea, formatMoney, formatPercent } = useFormatter();
  const { draft, project, room, figures, updateDraft } = editor;

  function getAction() {
    if (focus.focusNextInput)
      return { label: t('common:actions.next'), onPress: focus.focusNextInput };
    if (onSaveAndAdd) return { label: t('saveAndAdd'), onPress: onSaveAndAdd };
    return { label: t('common:actions.done'), onPress: () => Keyboard.dismiss() };
  }

  function formatCaption() {
    if (!room || !figures) return t('summary.cost');
    return t('summary.compact', {
      area: formatArea(figures.basisArea, project.displayUnit),
      buffer: formatPercent(getEffectiveBuffer(project, room)),
    });
  }

  function formatHeadline() {
    if (!figures) return t('common:noValue');
    return figures.hasCost
      ? formatMoney(figures.cost, project.currency)
      : formatArea(figures.quantity, project.displayUnit);
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <AppText variant="title" testID="room-cost">
            {formatHeadline()}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatCaption()}
          </AppText>
        </View>
        <Button {...getAction()} size="small" className="min-w-28 max-w-[58%]" />
      </View>
      <RectangleFractionBar input={draft} focus={focus} onChange={updateDraft} />
    </>
  );
}
