import { useTranslation } from 'react-i18next';

import type { InputProblem } from '@/types/input.types';

/** `rangeMessage` says what the field allows, and is used when the value is out of range. */
export function useProblemMessage(
  problem: InputProblem | undefined,
  rangeMessage: string,
): string | undefined {
  const { t } = useTranslation();
  if (!problem) return undefined;
  if (problem.code === 'outOfRange') return rangeMessage;
  if (problem.code === 'tooManyDecimals') {
    return t('problems.tooManyDecimals', { maxDecimalPlaces: problem.maxDecimalPlaces });
  }
  return t(`problems.${problem.code}`);
}
