import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { BufferField } from '@/components/shared/fields/BufferField';
import { NumberField } from '@/components/shared/fields/NumberField';
import { WasteBreakdown } from '@/components/shared/totals/WasteBreakdown';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { EMPTY_NUMBER_INPUT } from '@/lib/input/numberInput';
import type { NumberInput } from '@/types/input.types';

interface OverrideNoticeProps {
  label: string;
  projectValue: string;
  onChange: (value: NumberInput) => void;
}

function OverrideNotice({ label, projectValue, onChange }: OverrideNoticeProps) {
  const { t } = useTranslation('rooms');
  return (
    <View className="flex-row flex-wrap items-center justify-between">
      <Tag label={label} tint="waste" />
      <Button
        label={t('pricing.reset', { value: projectValue })}
        variant="link"
        size="small"
        className="px-0"
        onPress={() => {
          Keyboard.dismiss();
          onChange(EMPTY_NUMBER_INPUT);
        }}
      />
    </View>
  );
}

export function PricingPanel({
  editor: { draft, project, figures, updateDraft },
}: {
  editor: RoomEditor;
}) {
  const { t } = useTranslation(['rooms', 'common']);
  const { formatPercent, formatPrice, getAreaUnit, getCurrencySymbol } = useFormatter();
  const projectPrice = formatPrice(project.pricePerUnit, project.currency);
  const projectBuffer = formatPercent(project.bufferPct);
  const hasOwnPrice = draft.price.text.trim() !== '';
  const hasOwnBuffer = draft.buffer.text.trim() !== '';

  const changePrice = (price: NumberInput) =>
    updateDraft({ price, priceUnit: project.displayUnit, isPriceTyped: price.text !== '' });
  const changeBuffer = (buffer: NumberInput) =>
    updateDraft({ buffer, isBufferTyped: buffer.text !== '' });

  return (
    <>
      <WasteBreakdown pricing={project} figures={figures} />
      <View>
        <NumberField
          kind="price"
          label={t('common:fields.price', { unit: getAreaUnit(project.displayUnit) })}
          prefix={getCurrencySymbol(project.currency)}
          placeholder=""
          hint={hasOwnPrice ? undefined : t('pricing.projectPrice', { value: projectPrice })}
          value={draft.price}
          onChange={changePrice}
        />
        {hasOwnPrice && (
          <OverrideNotice
            label={t('pricing.ownPrice')}
            projectValue={projectPrice}
            onChange={changePrice}
          />
        )}
      </View>
      <View>
        <BufferField
          value={draft.buffer}
          blankHint={t('pricing.projectBuffer', { value: projectBuffer })}
          onChange={changeBuffer}
        />
        {hasOwnBuffer && (
          <OverrideNotice
            label={t('pricing.ownBuffer')}
            projectValue={projectBuffer}
            onChange={changeBuffer}
          />
        )}
      </View>
    </>
  );
}
