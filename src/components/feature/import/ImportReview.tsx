import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { Button } from '@/components/ui/Button';
import { openProjectList } from '@/hooks/app/navigation';
import { useImportSave } from '@/hooks/csv/useImportSave';
import { usePriceUnitChoice } from '@/hooks/csv/usePriceUnitChoice';
import type { ImportPreview } from '@/lib/csv/csvImport.types';

import { ImportFrame } from './ImportFrame';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';

interface ImportReviewProps {
  fileName: string;
  parsedPreview: ImportPreview;
  onChooseFile: () => Promise<void>;
}

/** The steps after a file is parsed: its preview, saving, and the outcome. */
export function ImportReview({ fileName, parsedPreview, onChooseFile }: ImportReviewProps) {
  const { t } = useTranslation(['csv', 'common']);
  const { preview, choosePriceUnit, isRecalculating } = usePriceUnitChoice(parsedPreview);
  const { status, progressPct, failureMessage, saveRemainingProjects } = useImportSave(preview);
  const projectCount = preview.projects.length;

  const previewFooter =
    projectCount === 0 ? (
      <Button label={t('chooseAnotherFile')} onPress={onChooseFile} />
    ) : (
      <View className="flex-row flex-wrap gap-3">
        <Button label={t('preview.otherFile')} variant="secondary" onPress={onChooseFile} />
        <Button
          label={t('preview.confirm')}
          accessibleLabel={t('preview.confirmLabel', { count: projectCount })}
          isLoading={isRecalculating}
          className="grow"
          onPress={saveRemainingProjects}
        />
      </View>
    );

  return (
    <ImportFrame fileName={fileName} footer={status === 'unsaved' && previewFooter}>
      {status === 'unsaved' && (
        <PreviewList preview={preview} onChoosePriceUnit={choosePriceUnit} />
      )}
      {status === 'saving' && (
        <ImportProgress
          title={t('saving.title', { count: projectCount })}
          message={t('saving.message')}
          progressPct={projectCount > 1 ? progressPct : null}
        />
      )}
      {status === 'failed' && (
        <StatusMessage
          isError
          icon={TriangleAlert}
          title={t('saveFailure.title')}
          message={failureMessage}
        >
          <Button label={t('common:actions.tryAgain')} onPress={saveRemainingProjects} />
          <Button
            label={t('common:actions.goToProjects')}
            variant="secondary"
            onPress={openProjectList}
          />
        </StatusMessage>
      )}
      {status === 'saved' && <ImportResult preview={preview} />}
    </ImportFrame>
  );
}
