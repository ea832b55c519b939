import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencySheet } from '@/components/shared/CurrencySheet';
import { BufferField } from '@/components/shared/fields/BufferField';
import { FieldRow } from '@/components/shared/fields/FieldRow';
import { NameField } from '@/components/shared/fields/NameField';
import { NumberField } from '@/components/shared/fields/NumberField';
import { UnitControl } from '@/components/shared/fields/UnitControl';
import { PriceReviewBanner } from '@/components/shared/PriceReviewBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useProjectForm, type ProjectForm } from '@/hooks/projects/useProjectForm';
import { parseNumberInput } from '@/lib/input/numberInput';
import { findUnreviewedEntryUnit, resolvePriceEntry } from '@/lib/input/priceInput';
import type { PriceResolution } from '@/lib/projects/priceReview';
import { projectNameSchema, type ProjectFields } from '@/types/project.types';
import { AREA_BASES } from '@/types/value.types';

function BasisFields({ form: { values, updateValues } }: { form: ProjectForm }) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const { areaBasis, loadFactor } = values;
  // An invalid load factor blocks saving, so its field stays visible on every basis.
  const hasLoadFactorField =
    areaBasis === 'loaded' || !!parseNumberInput(loadFactor, 'loadFactor', locale).problem;
  return (
    <>
      <Field
        label={t('basis.label')}
        hint={`${t(`basis.description.${areaBasis}`)}. ${t(`basis.regionalNames.${areaBasis}`)}`}
      >
        <SegmentedControl
          label={t('basis.label')}
          options={AREA_BASES.map((value) => ({ value, label: t(`basis.name.${value}`) }))}
          value={areaBasis}
          onChange={(value) => updateValues({ areaBasis: value })}
        />
      </Field>
      {hasLoadFactorField && (
        <NumberField
          kind="loadFactor"
          label={t('basis.loadFactor')}
          hint={t('basis.loadFactorHint')}
          value={loadFactor}
          onChange={(value) => updateValues({ loadFactor: value })}
        />
      )}
    </>
  );
}

interface ProjectFormSheetProps {
  /** `rename` and `price` show only those fields. */
  mode: 'create' | 'edit' | 'rename' | 'price';
  fields: ProjectFields;
  /** The sheet closes when this resolves to true. */
  onSave: (fields: ProjectFields) => Promise<boolean>;
  onClose: () => void;
}

export function ProjectFormSheet({ mode, fields, onSave, onClose }: ProjectFormSheetProps) {
  const { t } = useTranslation(['common', 'projects']);
  const { locale, getAreaUnit, getCurrencySymbol } = useFormatter();
  const [isCurrencySheetOpen, setIsCurrencySheetOpen] = useState(false);
  const form = useProjectForm(fields);
  const { values, updateValues } = form;
  const { displayUnit, currency } = values;
  const hasEveryField = mode === 'create' || mode === 'edit';
  const resolvePrice = (resolution: PriceResolution) =>
    updateValues(resolvePriceEntry(values, resolution, values, locale));

  return (
    <>
      <Sheet
        title={t(`projects:form.title.${mode}`)}
        hasUnsavedChanges={form.isDirty}
        onClose={onClose}
        footer={
          <Button
            label={t(`projects:form.submit.${mode}`)}
            onPress={() => form.submitForm(onSave, onClose)}
          />
        }
      >
        {mode !== 'price' && (
          <NameField
            label={t('fields.name')}
            schema={projectNameSchema}
            placeholder={t('projects:form.namePlaceholder')}
            value={values.name}
            onChangeText={(name) => updateValues({ name })}
            isSubmitted={form.isSubmitted}
            autoFocus={mode !== 'edit'}
          />
        )}
        {hasEveryField && (
          <Field label={t('units.displayLabel')}>
            <UnitControl
              label={t('units.displayLabel')}
              kind="area"
              unit={displayUnit}
              onChange={(unit) => updateValues({ displayUnit: unit })}
            />
          </Field>
        )}
        {mode !== 'rename' && (
          <>
            <FieldRow>
              <NumberField
                kind="price"
                label={t('fields.price', { unit: getAreaUnit(displayUnit) })}
                prefix={getCurrencySymbol(currency)}
                value={values.price}
                onChange={(price) => updateValues({ price, priceUnit: displayUnit })}
                autoFocus={mode === 'price'}
              />
              <SelectField
                label={t('fields.currency')}
                value={currency}
                onPress={() => setIsCurrencySheetOpen(true)}
              />
            </FieldRow>
            {mode !== 'create' && currency !== fields.currency && (
              <AppText variant="small" tone="muted">
                {t('projects:form.currencyNote')}
              </AppText>
            )}
            <PriceReviewBanner
              priceUnit={findUnreviewedEntryUnit(values, displayUnit, locale)}
              displayUnit={displayUnit}
              // Rooms can have their own prices, which the project screen converts along with this one.
              onResolve={mode === 'create' ? resolvePrice : undefined}
            />
          </>
        )}
        {hasEveryField && (
          <>
            <BufferField value={values.buffer} onChange={(buffer) => updateValues({ buffer })} />
            <BasisFields form={form} />
          </>
        )}
      </Sheet>
      {isCurrencySheetOpen && (
        <CurrencySheet
          currency={currency}
          onSelect={(code) => updateValues({ currency: code })}
          onClose={() => setIsCurrencySheetOpen(false)}
        />
      )}
    </>
  );
}
