import { useState } from 'react';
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
  BAY_PROBLEMS,
  createBayFormSchema,
  createBayFormValues,
  type BayMeasurement,
} from '@/lib/drawing/bayForm';
import { createBayDrawing, RECTANGLE_VERTEX_COUNT } from '@/lib/drawing/templates';
import { calculateBounds } from '@/lib/geometry/outline';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

import { BayDiagram } from './BayDiagram';

const FIELD_ROWS = [
  ['openingMm', 'frontMm'],
  ['depthMm', 'cornerDistanceMm'],
] as const;

interface BaySheetProps {
  unit: Unit;
  /** A four-sided room keeps its size and gains the bay. Any other outline is replaced. */
  drawing: Drawing;
  onConfirm: (drawing: Drawing) => void;
  onClose: () => void;
}

export function BaySheet({ unit, drawing, onConfirm, onClose }: BaySheetProps) {
  const { t } = useTranslation('drawing');
  const { locale, formatLength } = useFormatter();
  const room =
    drawing.vertices.length === RECTANGLE_VERTEX_COUNT
      ? calculateBounds(drawing.vertices)
      : undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const schema = createBayFormSchema(unit, locale, room?.widthMm);
  const { values, isDirty, isSubmitted, updateValues, submitForm } = useSchemaForm(
    schema,
    createBayFormValues(unit, locale),
  );
  const [focusedField, setFocusedField] = useState<BayMeasurement | null>(null);
  const issueMessage = schema.safeParse(values).error?.issues[0]?.message;
  const problem = BAY_PROBLEMS.find((code) => code === issueMessage);

  const drawRoom = () =>
    submitForm(
      () => Promise.resolve(true),
      (size) => onConfirm(createBayDrawing(size, unit, room)),
    );

  return (
    <Sheet
      title={t('bay.title')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          {problem && (
            <AppText role="alert" variant="small" tone="danger">
              {t(`bay.${problem}`, { length: formatLength(room?.widthMm ?? 0, unit) })}
            </AppText>
          )}
          {unit === 'ftin' && focusedField && !problem && (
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
