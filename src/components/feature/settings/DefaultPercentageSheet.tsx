import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { BufferField } from '@/components/shared/fields/BufferField';
import { NumberField } from '@/components/shared/fields/NumberField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSettings } from '@/hooks/settings/useSettings';
import { createNumberFieldSchema, createNumberInput } from '@/lib/input/numberInput';
import type { NumberInput } from '@/types/input.types';

const SETTING_NAMES = { buffer: 'defaultBufferPct', loadFactor: 'defaultLoadFactorPct' } as const;

export function DefaultPercentageSheet({
  kind,
  onClose,
}: {
  kind: keyof typeof SETTING_NAMES;
  onClose: () => void;
}) {
  const { t } = useTranslation(['common', 'settings']);
  const { locale } = useFormatter();
  const { settings, updateSettings } = useSettings();
  const settingName = SETTING_NAMES[kind];
  const form = useSchemaForm(z.object({ percentage: createNumberFieldSchema(kind, locale) }), {
    percentage: createNumberInput(settings[settingName], locale),
  });
  const fieldProps = {
    value: form.values.percentage,
    onChange: (percentage: NumberInput) => form.updateValues({ percentage }),
  };
  const saveSetting = () =>
    form.submitForm(
      ({ percentage }) => updateSettings({ [settingName]: percentage ?? '0' }),
      onClose,
    );

  return (
    <Sheet
      title={t(`settings:defaultTitle.${kind}`)}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={<Button label={t('actions.save')} onPress={saveSetting} />}
    >
      {kind === 'buffer' ? (
        <BufferField {...fieldProps} />
      ) : (
        <NumberField
          {...fieldProps}
          kind={kind}
          label={t('basis.loadFactor')}
          hint={t('basis.loadFactorHint')}
          autoFocus
        />
      )}
    </Sheet>
  );
}
