import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { getProjectPath } from '@/hooks/app/navigation';
import { useFormatter, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useSettings } from '@/hooks/settings/useSettings';
import {
  calculatorValuesSchema,
  createCalculatorValues,
  createQuickCalc,
  parseCalculation,
  type Calculation,
} from '@/lib/calculator/calculatorValues';
import { calculateRoomEstimate } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import { EMPTY_LENGTH_INPUT } from '@/lib/input/lengthInput';

export type Calculator = ReturnType<typeof useCalculator>;

export function useCalculator() {
  const { t } = useTranslation(['calculator', 'common']);
  const { locale } = useFormatter();
  const { settings } = useSettings();
  const { state, saveQuickCalc } = useStores().quickCalc;
  const { createProject, createUniqueProjectName } = useProjectActions();
  const { postToast } = useFeedback();
  const hasChangedRef = useRef(false);
  const hasCreatedProjectRef = useRef(false);

  const [initialValues] = useState(() =>
    createCalculatorValues(state.getState().quickCalc, settings, locale),
  );
  const schema = calculatorValuesSchema
    .transform((input) => parseCalculation(input, settings, locale))
    .pipe(z.custom<Calculation>((result) => result !== null));
  const { values, isDirty, isSubmitted, updateValues, submitForm } = useSchemaForm(
    schema,
    initialValues,
  );
  const calculation = parseCalculation(values, settings, locale);

  useEffect(() => {
    hasChangedRef.current ||= isDirty;
    if (!hasChangedRef.current) return;
    saveQuickCalc(createQuickCalc(values, locale)).catch(() =>
      postToast({ message: t('rememberFailed') }),
    );
  }, [isDirty, locale, postToast, saveQuickCalc, t, values]);

  async function createAndOpenProject({ project, room }: Calculation) {
    // The screen still takes taps while it animates out.
    if (hasCreatedProjectRef.current) return true;
    const projectId = await createProject(
      { ...project, name: createUniqueProjectName(t('projectName')) },
      [room],
    );
    if (projectId !== null) router.replace(getProjectPath(projectId));
    return projectId !== null;
  }

  function clearMeasurements() {
    const { length, width, inputUnit } = values;
    updateValues({ length: EMPTY_LENGTH_INPUT, width: EMPTY_LENGTH_INPUT });
    postToast({
      message: t('cleared'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => updateValues({ length, width, inputUnit }),
      },
    });
  }

  return {
    values,
    isSubmitted,
    displayUnit: values.displayUnit ?? values.inputUnit,
    currency: values.currency ?? settings.defaultCurrency,
    /** Null while an input is incomplete or invalid. */
    result: calculation && {
      pricing: calculation.project,
      figures: calculateFigures(
        calculation.project,
        calculateRoomEstimate(calculation.project, calculation.room),
      ),
    },
    updateValues,
    clearMeasurements,
    saveAsProject: () =>
      submitForm(createAndOpenProject, () => {
        hasCreatedProjectRef.current = true;
      }),
  };
}
