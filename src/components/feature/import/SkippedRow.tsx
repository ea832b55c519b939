import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tag } from '@/components/ui/Tag';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { RejectedRow } from '@/lib/csv/csvImport.types';
import { describeRowProblem } from '@/lib/csv/csvMessages';

export function SkippedRow({ rowNumber, label, problem }: RejectedRow) {
  const { t } = useTranslation('csv');
  const formatter = useFormatter();
  return (
    <View accessible className="flex-row items-center gap-3 px-3.5 py-2.5">
      <Tag label={t('preview.row', { rowNumber })} tint="danger" />
      <View className="flex-1">
        {!!label && (
          <AppText variant="heading" numberOfLines={1} className="text-base">
            {label}
          </AppText>
        )}
        <AppText variant="small" tone="muted">
          {describeRowProblem(problem, formatter)}
        </AppText>
      </View>
    </View>
  );
}
