import { useTranslation } from 'react-i18next';

import type { ApiFailure } from '@/types/share.types';

/** Returns a function that says what went wrong (`title`) and what to do next (`message`). */
export function useFailureText() {
  const { t } = useTranslation('sharing');
  return ({ kind, retryAfterSeconds }: ApiFailure) => ({
    title: t(`failure.${kind}.title`),
    message:
      retryAfterSeconds === undefined
        ? t(`failure.${kind}.message`)
        : t('retryAfter', { count: Math.ceil(retryAfterSeconds / 60) }),
  });
}
