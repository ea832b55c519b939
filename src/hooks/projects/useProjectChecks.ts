import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { findUnreviewedPriceUnit } from '@/lib/projects/priceReview';
import type { ProjectContents } from '@/types/project.types';

/** The checks that run before a project is copied or leaves the phone. Null means stop. */
export function useProjectChecks() {
  const { t } = useTranslation(['common', 'projects']);
  const { loadProject, resolvePriceUnits } = useStores().projects;
  const { requestChoice, runWrite } = useFeedback();

  /** Refuses, with a dialog, a project that has an unreadable room. */
  async function loadCompleteProject(projectId: string): Promise<ProjectContents | null> {
    const { project, rooms, unreadableRooms } = await loadProject(projectId);
    if (unreadableRooms.length === 0) return { project, rooms };
    await requestChoice({
      title: t('projects:incomplete.title', { name: project.name }),
      message: t('projects:incomplete.message'),
      choices: [],
      cancelLabel: t('actions.ok'),
    });
    return null;
  }

  /** Also asks to convert or keep prices that were entered for another unit. */
  async function loadReviewedProject(projectId: string): Promise<ProjectContents | null> {
    const contents = await loadCompleteProject(projectId);
    const priceUnit = contents && findUnreviewedPriceUnit(contents);
    if (!contents || !priceUnit) return contents;

    const { name, displayUnit } = contents.project;
    const resolution = await requestChoice({
      title: t('priceReview.title', { unit: t(`units.area.${displayUnit}`) }),
      message: t('priceReview.projectMessage', { name, unit: t(`units.area.${priceUnit}`) }),
      choices: [
        { value: 'convert', label: t('priceReview.convert') },
        { value: 'keep', label: t('priceReview.keep'), variant: 'secondary' },
      ],
    });
    if (!resolution || !(await runWrite(() => resolvePriceUnits(projectId, resolution))))
      return null;
    return loadCompleteProject(projectId);
  }

  return { loadCompleteProject, loadReviewedProject };
}
