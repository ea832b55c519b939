import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/shared/fields/FieldRow';
import { InchFractionBar } from '@/components/shared/fields/InchFractionBar';
import { LengthField } from '@/components/shared/fields/LengthField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsKeyboardVisible } from '@/hooks/app/useDevice';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import {
  createBayFormSchema,
  createBayFormValues,
  FRONT_TOO_WIDE,
  type BayMeasurement,
} from '@/lib/drawing/bayForm';
import { createBayDrawing } from '@/lib/drawing/templates';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

import { BayDiagram } from './BayDiagram';

const FIELD_ROWS = [
  ['openingMm', 'frontMm'],
  ['depthMm', 'cornerDistanceMm'],
] as const;

interface BaySheetProps {
  unit: Unit;
  onConfirm: (drawing: Drawing) => void;
  onClose: () => void;
}

export function BaySheet({ unit, onConfirm, onClose }: BaySheetProps) {
  const { t } = useTranslation('drawing');
  const { locale } = useFormatter();
  const isKeyboardVisible = useIsKeyboardVisible();
  const schema = useMemo(() => createBayFormSchema(unit, locale), [locale, unit]);
  const { values, isDirty, isSubmitted, updateValues, submitForm } = useSchemaForm(
    schema,
    createBayFormValues(unit, locale),
  );
  const [focusedField, setFocusedField] = useState<BayMeasurement | null>(null);
  const isFrontTooWide = schema.safeParse(values).error?.issues[0]?.message === FRONT_TOO_WIDE;

  const drawRoom = () =>
    submitForm(
      () => Promise.resolve(true),
      (size) => onConfirm(createBayDrawing(size, unit)),
    );

  return (
    <Sheet
      title={t('bay.title')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          {isFrontTooWide && (
            <AppText role="alert" variant="small" tone="danger">
              {t('bay.frontTooWide')}
            </AppText>
          )}
          {unit === 'ftin' && focusedField && !isFrontTooWide && (
            <InchFractionBar
              value={values[focusedField]}
              onChange={(value) => updateValues({ [focusedField]: value })}
            />
          )}
          <Button label={t('bay.confirm')} onPress={drawRoom} />
        </>
      }
    >
      {!isKeyboardVisible && <BayDiagram />}
      {FIELD_ROWS.map((fields) => (
        <FieldRow key={fields[0]}>
          {fields.map((field) => (
            <LengthField
              key={field}
              label={t(`bay.field.${field}`)}
              unit={unit}
              value={values[field]}
              isSubmitted={isSubmitted}
              onChange={(value) => updateValues({ [field]: value })}
              onFocusChange={(part) =>
                setFocusedField((current) => (part ? field : current === field ? null : current))
              }
            />
          ))}
        </FieldRow>
      ))}
    </Sheet>
  );
}
