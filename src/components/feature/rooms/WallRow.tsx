import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import { getSideLetter } from '@/lib/format/sideLetter';
import type { WallSide } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

interface WallRowProps extends WallSide {
  /** Null while a rectangle's measurements are incomplete. */
  lengthMm: number | null;
  inputUnit: Unit;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (sideIndex: number) => void;
}

export const WallRow = memo(function WallRow({
  sideIndex,
  type,
  thicknessMm,
  lengthMm,
  inputUnit,
  isSelected,
  isDisabled,
  onSelect,
}: WallRowProps) {
  const { t } = useTranslation('rooms');
  const { formatLength, formatThickness } = useFormatter();
  const letter = getSideLetter(sideIndex);
  const length = lengthMm === null ? '' : formatLength(lengthMm, inputUnit);
  const thickness = type === 'none' ? '' : formatThickness(thicknessMm, inputUnit);
  const typeName = t(`walls.type.${type}`);
  return (
    <Touchable
      label={[t('walls.side', { letter }), length, typeName, thickness].filter(Boolean).join(', ')}
      aria-expanded={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(sideIndex)}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2"
    >
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-full px-1 ${isSelected ? 'bg-accent' : 'bg-surface'}`}
      >
        <AppText
          variant="label"
          tone={isSelected ? 'onAccent' : 'foreground'}
          className="font-title"
        >
          {letter}
        </AppText>
      </View>
      <View className="flex-1">
        <AppText variant="strong">{typeName}</AppText>
        {length !== '' && (
          <AppText variant="caption" tone="muted">
            {t('walls.length', { length })}
          </AppText>
        )}
      </View>
      {!isSelected && (
        <>
          <AppText variant="small" tone="muted">
            {thickness}
          </AppText>
          <Icon icon={ChevronDown} tone="muted" sizePx={18} />
        </>
      )}
    </Touchable>
  );
});
