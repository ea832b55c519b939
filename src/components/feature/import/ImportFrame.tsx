import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';

interface ImportFrameProps {
  fileName?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportFrame({ fileName, footer, children }: ImportFrameProps) {
  const { t } = useTranslation('csv');
  return (
    <Screen
      header={<ScreenHeader title={t('title')} subtitle={fileName} />}
      footer={footer}
      hasFooterBorder
    >
      {children}
    </Screen>
  );
}
