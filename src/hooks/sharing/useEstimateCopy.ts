import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getProjectPath } from '@/hooks/app/navigation';
import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { mapToLocalSpaceTypes } from '@/lib/sharing/estimateCopy';
import type { SharedEstimate } from '@/types/share.types';

/** Returns a function that saves `estimate` as a new project and opens it in place of the viewer. */
export function useEstimateCopy(estimate: SharedEstimate) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const { createUuid } = useServices().adapters;
  const { state, saveSpaceTypes } = useStores().spaceTypes;
  const { postToast, runWrite } = useFeedback();
  const { createProject, createUniqueProjectName } = useProjectActions();

  return async () => {
    const localSpaceTypes = [...state.getState().spaceTypes.values()];
    const { rooms, newSpaceTypes } = mapToLocalSpaceTypes(estimate, localSpaceTypes, createUuid);
    if (newSpaceTypes.length > 0 && !(await runWrite(() => saveSpaceTypes(newSpaceTypes)))) return;

    const name = createUniqueProjectName(estimate.project.name);
    const projectId = await createProject({ ...estimate.project, name }, rooms);
    if (projectId === null) return;
    postToast({ message: t('viewer.saved', { name }) });
    if (navigation.isFocused()) router.replace(getProjectPath(projectId));
  };
}
