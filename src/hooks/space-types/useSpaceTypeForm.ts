import * as z from 'zod';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useSettings } from '@/hooks/settings/useSettings';
import {
  createNumberFieldSchema,
  createNumberInput,
  createPriceInput,
} from '@/lib/input/numberInput';
import { findSpaceTypeByName } from '@/lib/settings/spaceTypes';
import { spaceTypeNameSchema, type SpaceType } from '@/types/spaceType.types';
import { unitSchema, type Unit } from '@/types/value.types';

import { useSpaceTypes } from './useSpaceTypes';

/** The form that edits `spaceType`, or with null, adds a type. */
export function useSpaceTypeForm(spaceType: SpaceType | null, priceUnit: Unit) {
  const { createUuid, locale } = useServices().adapters;
  const { saveSpaceTypes } = useStores().spaceTypes;
  const { spaceTypes } = useSpaceTypes();
  const { settings } = useSettings();
  const { runWrite } = useFeedback();

  function isNameTaken(name: string) {
    const match = findSpaceTypeByName(spaceTypes.values(), name);
    return match !== undefined && match.id !== spaceType?.id;
  }

  const schema = z
    .object({
      name: spaceTypeNameSchema.refine((name) => !isNameTaken(name)),
      price: createNumberFieldSchema('price', locale),
      priceUnit: unitSchema,
      buffer: createNumberFieldSchema('buffer', locale),
    })
    .transform((fields): SpaceType => ({
      id: spaceType?.id ?? createUuid(),
      builtIn: spaceType?.builtIn ?? false,
      name: fields.name,
      defaultBufferPct: fields.buffer,
      defaultPrice: fields.price,
      defaultPriceUnit: fields.price === null ? null : fields.priceUnit,
    }));
  const form = useSchemaForm(schema, {
    name: spaceType?.name ?? '',
    price: createPriceInput(spaceType?.defaultPrice ?? null, settings.defaultCurrency, locale),
    priceUnit: spaceType?.defaultPriceUnit ?? priceUnit,
    buffer: createNumberInput(spaceType?.defaultBufferPct ?? null, locale),
  });

  return {
    ...form,
    isNameTaken: isNameTaken(form.values.name),
    saveSpaceType: (onSaved: (saved: SpaceType) => void) =>
      form.submitForm((saved) => runWrite(() => saveSpaceTypes([saved])), onSaved),
  };
}
