import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useTranslation } from 'react-i18next';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { Button } from '@/components/ui/Button';
import { useImportFile } from '@/hooks/csv/useImportFile';

import { ImportFrame } from './ImportFrame';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import { RefusedFile } from './RefusedFile';

export function ImportScreen() {
  const { t } = useTranslation(['csv', 'common']);
  const { state, progressPct, chooseFile, cancelReading } = useImportFile();

  switch (state.step) {
    case 'start':
    case 'cancelled':
      return <ImportStart isCancelled={state.step === 'cancelled'} onChooseFile={chooseFile} />;
    case 'accessDenied':
      return (
        <ImportFrame>
          <StatusMessage
            isError
            icon={FolderLock}
            title={t('accessDenied.title')}
            message={t('accessDenied.message')}
          >
            <Button label={t('chooseFile')} onPress={chooseFile} />
          </StatusMessage>
        </ImportFrame>
      );
    case 'reading':
      return (
        <ImportFrame fileName={state.fileName}>
          <ImportProgress
            title={t('reading.title')}
            message={t('reading.message')}
            progressPct={progressPct}
          >
            <Button
              label={t('common:actions.cancel')}
              variant="secondary"
              onPress={cancelReading}
            />
          </ImportProgress>
        </ImportFrame>
      );
    case 'refused':
      return (
        <ImportFrame fileName={state.fileName}>
          <RefusedFile problem={state.problem} onChooseFile={chooseFile} />
        </ImportFrame>
      );
    case 'parsed':
      return (
        <ImportReview
          fileName={state.fileName}
          parsedPreview={state.preview}
          onChooseFile={chooseFile}
        />
      );
  }
}
