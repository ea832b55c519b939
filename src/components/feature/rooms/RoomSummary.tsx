import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureRow } from '@/components/shared/totals/FigureRow';
import { LabelledFigure } from '@/components/shared/totals/LabelledFigure';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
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
        <Button label={t('save')} className="min-w-[38%] grow" onPress={onSave} />
      </View>
    </>
  );
}
