import * as z from 'zod';

import { useFormatter } from '@/hooks/app/useAppContext';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import {
  createNumberFieldSchema,
  createNumberInput,
  createPriceInput,
} from '@/lib/input/numberInput';
import type { DeviceLocale } from '@/types/locale.types';
import { projectSchema, type ProjectFields } from '@/types/project.types';

function createFormSchema(locale: DeviceLocale) {
  const { name, displayUnit, currency, priceUnit, areaBasis } = projectSchema.shape;
  return z
    .object({
      name,
      displayUnit,
      currency,
      priceUnit,
      areaBasis,
      price: createNumberFieldSchema('price', locale),
      buffer: createNumberFieldSchema('buffer', locale),
      loadFactor: createNumberFieldSchema('loadFactor', locale),
    })
    .transform(({ price, buffer, loadFactor, ...fields }): ProjectFields => ({
      ...fields,
      pricePerUnit: price ?? '0',
      bufferPct: buffer ?? '0',
      loadFactorPct: loadFactor ?? '0',
    }));
}

export type ProjectForm = ReturnType<typeof useProjectForm>;

export function useProjectForm(fields: ProjectFields) {
  const { locale } = useFormatter();
  const { name, displayUnit, currency, priceUnit, areaBasis, pricePerUnit } = fields;
  return useSchemaForm(createFormSchema(locale), {
    name,
    displayUnit,
    currency,
    priceUnit,
    areaBasis,
    price: createPriceInput(Number(pricePerUnit) > 0 ? pricePerUnit : null, currency, locale),
    buffer: createNumberInput(fields.bufferPct, locale),
    loadFactor: createNumberInput(fields.loadFactorPct, locale),
  });
}
