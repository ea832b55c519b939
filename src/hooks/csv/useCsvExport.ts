import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useProjectChecks } from '@/hooks/projects/useProjectChecks';
import { exportCsv } from '@/lib/csv/csvExport';
import { createCsvFileName } from '@/lib/csv/fileName';
import type { ProjectContents } from '@/types/project.types';

/** Above this count the share sheet opens late enough to need a notice. */
const SLOW_EXPORT_ROOM_COUNT = 500;

/** Neither export rejects: a failure is shown, and offered again. */
export function useCsvExport() {
  const { t } = useTranslation(['csv', 'common']);
  const { files } = useServices().adapters;
  const stores = useStores();
  const { confirmRetry, postToast, requestChoice } = useFeedback();
  const { loadReviewedProject } = useProjectChecks();

  async function shareProjects(projectIds: readonly string[], fileTitle?: string) {
    const projects: ProjectContents[] = [];
    for (const projectId of projectIds) {
      const contents = await loadReviewedProject(projectId);
      if (!contents) return;
      projects.push(contents);
    }
    const roomCount = projects.reduce((count, { rooms }) => count + rooms.length, 0);
    if (roomCount > SLOW_EXPORT_ROOM_COUNT) postToast({ message: t('export.preparing') });
    const { spaceTypes } = stores.spaceTypes.state.getState();
    await files.shareCsvFile(
      createCsvFileName(fileTitle ?? projects[0]?.project.name ?? '', t('export.fallbackFileName')),
      await exportCsv(projects, [...spaceTypes.values()]),
    );
  }

  async function confirmOmissions(omittedNames: readonly string[], exportableCount: number) {
    const canExport = exportableCount > 0;
    const label = t('export.omitted.confirm', { count: exportableCount });
    const choice = await requestChoice({
      title: t('export.omitted.title', { count: omittedNames.length }),
      message: t('export.omitted.message', { names: [...new Set(omittedNames)].join(', ') }),
      choices: canExport ? [{ value: 'export', label }] : [],
      cancelLabel: canExport ? undefined : t('common:actions.ok'),
    });
    return choice === 'export';
  }

  async function shareAllProjects() {
    const { unreadableProjects } = stores.projects.state.getState();
    const exportableIds: string[] = [];
    const omittedNames: string[] = unreadableProjects.map(() => t('export.omitted.unnamed'));
    for (const { project, unreadableRooms } of await stores.projects.loadAllProjects()) {
      if (unreadableRooms.length === 0) exportableIds.push(project.id);
      else omittedNames.push(project.name);
    }
    if (omittedNames.length > 0 && !(await confirmOmissions(omittedNames, exportableIds.length))) {
      return;
    }
    if (exportableIds.length === 0) {
      postToast({ message: t('export.noProjects') });
      return;
    }
    const date = formatISO(new Date(), { representation: 'date' });
    await shareProjects(exportableIds, t('export.allFileName', { date }));
  }

  async function runExport(share: () => Promise<void>): Promise<void> {
    try {
      await share();
    } catch {
      if (await confirmRetry(t('export.failure.title'), t('export.failure.message'))) {
        await runExport(share);
      }
    }
  }

  return {
    exportProject: (projectId: string) => runExport(() => shareProjects([projectId])),
    exportAllProjects: () => runExport(shareAllProjects),
  };
}
