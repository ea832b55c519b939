import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/app/useAppContext';
import { useHaptics } from '@/hooks/app/useDevice';
import { useFeedback } from '@/hooks/app/useFeedback';
import type { ImportPreview } from '@/lib/csv/csvImport.types';

/**
 * Saves one whole project at a time, and resumes after the last saved one on a retry. Saving
 * continues if the user leaves the screen, and then reports its outcome in an overlay.
 */
export function useImportSave({ projects, newSpaceTypes }: ImportPreview) {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const stores = useStores();
  const playHaptic = useHaptics();
  const { confirmRetry, postToast } = useFeedback();
  const [status, setStatus] = useState<'unsaved' | 'saving' | 'failed' | 'saved'>('unsaved');
  const [savedCount, setSavedCount] = useState(0);
  const [progressPct, setProgressPct] = useState(0);

  function describeFailure(count: number): string {
    return t('saveFailure.message', { count, totalCount: projects.length });
  }

  async function offerRetry(startIndex: number) {
    if (await confirmRetry(t('saveFailure.title'), describeFailure(startIndex))) {
      await saveProjects(startIndex);
    }
  }

  async function saveProjects(startIndex: number) {
    let storedCount = startIndex;
    setStatus('saving');
    try {
      if (startIndex === 0) await stores.spaceTypes.saveSpaceTypes(newSpaceTypes);
      await stores.projects.addProjects(projects.slice(startIndex), () => {
        storedCount += 1;
        setProgressPct(Math.floor((storedCount / projects.length) * 100));
      });
    } catch {
      setSavedCount(storedCount);
      setStatus('failed');
      if (!navigation.isFocused()) await offerRetry(storedCount);
      return;
    }
    setStatus('saved');
    playHaptic('success');
    if (!navigation.isFocused()) postToast({ message: t('result.title', { count: storedCount }) });
  }

  return {
    status,
    progressPct,
    failureMessage: describeFailure(savedCount),
    saveRemainingProjects: () => saveProjects(savedCount),
  };
}
