import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type * as z from 'zod';

/** A form whose fields are controlled through `values` and `updateValues`. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: Values,
) {
  const { control, formState, setValue, handleSubmit, reset } = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });

  const updateValues = useCallback(
    (changes: Partial<Values>) => {
      for (const [name, value] of Object.entries(changes)) {
        setValue(name as Path<Values>, value as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
        });
      }
    },
    [setValue],
  );

  return {
    // Every field has an initial value, so the watched values are complete.
    values: useWatch({ control }) as Values,
    isDirty: formState.isDirty,
    /** Fields report a missing value only after an attempt to submit. */
    isSubmitted: formState.isSubmitted && !formState.isSubmitSuccessful,
    updateValues,
    resetValues: (values: Values) => reset(values),
    /** Validates, calls `save` with the parsed values, and calls `onSaved` if that gives true. */
    submitForm: (
      save: (output: Output) => Promise<boolean>,
      onSaved: (output: Output) => void,
      onInvalid?: () => void,
    ) =>
      handleSubmit(async (output) => {
        if (await save(output)) onSaved(output);
      }, onInvalid)(),
  };
}
