import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useShareCleanup } from '@/hooks/sharing/useShareCleanup';
import { createUniqueName } from '@/lib/projects/names';
import type { PriceResolution } from '@/lib/projects/priceReview';
import { createProjectContents, type RoomFields } from '@/lib/projects/projectFactory';
import { MAX_PROJECT_NAME_LENGTH, type Project, type ProjectFields } from '@/types/project.types';

import { useProjectChecks } from './useProjectChecks';

/** No action rejects: a failed write is offered again, and otherwise resolves to false or null. */
export function useProjectActions() {
  const { t } = useTranslation(['projects', 'common']);
  const { createUuid, playHaptic } = useServices().adapters;
  const { projects: store } = useStores();
  const { runWrite, postToast, confirmDestructiveAction } = useFeedback();
  const { loadCompleteProject } = useProjectChecks();
  const { stopSharingBeforeDeletion } = useShareCleanup();

  /** Resolves to the new project's id. */
  async function createProject(fields: ProjectFields, rooms: readonly RoomFields[] = []) {
    const contents = createProjectContents(fields, rooms, createUuid);
    if (!(await runWrite(() => store.addProject(contents)))) return null;
    playHaptic('success');
    return contents.project.id;
  }

  function createUniqueProjectName(name: string) {
    const names = [...store.state.getState().projects.values()].map((project) => project.name);
    return createUniqueName(name, new Set(names), MAX_PROJECT_NAME_LENGTH);
  }

  async function duplicateProject(projectId: string) {
    const source = await loadCompleteProject(projectId);
    if (!source) return;
    const name = createUniqueProjectName(source.project.name);
    const copyId = await createProject({ ...source.project, name }, source.rooms);
    if (copyId !== null) postToast({ message: t('added', { name }) });
  }

  /** Asks first, and offers undo. Resolves to whether the project was deleted. */
  async function deleteProject({ id, name, shareId }: Project) {
    const isConfirmed = await confirmDestructiveAction({
      title: t('delete.title', { name }),
      message: t(shareId === null ? 'delete.message' : 'delete.sharedMessage'),
      confirmLabel: t('common:actions.delete'),
    });
    if (!isConfirmed || !(await stopSharingBeforeDeletion(id))) return false;

    // Read after sharing has stopped, so that undo does not restore a revoked link.
    const project = store.state.getState().projects.get(id);
    if (!project || !(await runWrite(() => store.deleteProject(id)))) return false;
    postToast({
      message: t('deleted', { name }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => runWrite(() => store.restoreProject(project)),
      },
    });
    return true;
  }

  return {
    createProject,
    createUniqueProjectName,
    duplicateProject,
    deleteProject,
    updateProject: (projectId: string, changes: Partial<ProjectFields>) =>
      runWrite(() => store.updateProject(projectId, changes)),
    resolvePriceUnits: (projectId: string, resolution: PriceResolution) =>
      runWrite(() => store.resolvePriceUnits(projectId, resolution)),
    removeUnreadableProject: (projectId: string) => runWrite(() => store.deleteProject(projectId)),
  };
}
