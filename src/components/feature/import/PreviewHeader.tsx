import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { ImportPreview } from '@/lib/csv/csvImport.types';

import type { PreviewSection } from './previewItems';
import { SummaryTiles } from './SummaryTiles';

interface PreviewHeaderProps {
  preview: ImportPreview;
  onShowSection: (section: PreviewSection) => void;
}

export function PreviewHeader({ preview, onShowSection }: PreviewHeaderProps) {
  const { t } = useTranslation('csv');
  const { formatNumber } = useFormatter();
  const assumptionCount = preview.projects.reduce(
    (count, { assumptions }) => count + assumptions.length,
    preview.assumptions.length,
  );
  return (
    <View className="gap-2 pt-1">
      {preview.projects.length === 0 ? (
        <Banner
          tint="danger"
          icon={CircleAlert}
          title={t('noValidRows.title')}
          message={t('noValidRows.message')}
        />
      ) : (
        <SummaryTiles preview={preview} onShowSection={onShowSection} />
      )}
      {assumptionCount > 0 && (
        <Button
          label={t('preview.showAssumptions', {
            count: assumptionCount,
            countText: formatNumber(String(assumptionCount)),
          })}
          icon={Info}
          variant="secondary"
          size="small"
          onPress={() => onShowSection('assumed')}
        />
      )}
    </View>
  );
}
