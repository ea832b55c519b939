import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/shared/CurrencySheet';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useSettings } from '@/hooks/settings/useSettings';
import { AREA_BASES, UNITS } from '@/types/value.types';

import { DefaultPercentageSheet } from './DefaultPercentageSheet';

export type DefaultKind = 'unit' | 'currency' | 'buffer' | 'basis' | 'loadFactor';

/** The sheet that changes one of the defaults for new projects. */
export function DefaultSheet({ kind, onClose }: { kind: DefaultKind; onClose: () => void }) {
  const { t } = useTranslation(['common', 'settings']);
  const { settings, updateSettings } = useSettings();

  if (kind === 'currency') {
    return (
      <CurrencySheet
        currency={settings.defaultCurrency}
        onSelect={(defaultCurrency) => updateSettings({ defaultCurrency })}
        onClose={onClose}
      />
    );
  }
  if (kind === 'buffer' || kind === 'loadFactor')
    return <DefaultPercentageSheet kind={kind} onClose={onClose} />;

  const items = {
    unit: UNITS.map((unit) => ({
      label: t(`units.name.${unit}`),
      value: t(`units.area.${unit}`),
      isSelected: unit === settings.defaultUnit,
      onPress: () => updateSettings({ defaultUnit: unit }),
    })),
    basis: AREA_BASES.map((basis) => ({
      label: t(`basis.name.${basis}`),
      description: t(`basis.description.${basis}`),
      isSelected: basis === settings.defaultAreaBasis,
      onPress: () => updateSettings({ defaultAreaBasis: basis }),
    })),
  };
  return (
    <MenuSheet title={t(`settings:defaultTitle.${kind}`)} items={items[kind]} onClose={onClose} />
  );
}
