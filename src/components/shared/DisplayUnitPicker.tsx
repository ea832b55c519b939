import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { UNITS, type Unit } from '@/types/value.types';

export function DisplayUnitChip({ unit, onPress }: { unit: Unit; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t(`units.area.${unit}`);
  return (
    <Chip
      label={label}
      accessibleLabel={t('units.displayChip', { unit: label })}
      hasMenu
      onPress={onPress}
    />
  );
}

interface DisplayUnitSheetProps {
  unit: Unit;
  onSelect: (unit: Unit) => unknown;
  onClose: () => void;
}

export function DisplayUnitSheet({ unit, onSelect, onClose }: DisplayUnitSheetProps) {
  const { t } = useTranslation();
  const items = UNITS.map((option) => ({
    label: t(`units.areaName.${option}`),
    value: t(`units.area.${option}`),
    isSelected: option === unit,
    onPress: () => onSelect(option),
  }));
  return <MenuSheet title={t('units.displayLabel')} items={items} onClose={onClose} />;
}
