import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { getProjectPath, getRoomPath } from '@/hooks/app/navigation';
import { useRecoveredDrafts } from '@/hooks/rooms/useRecoveredDrafts';
import type { RoomDraft } from '@/types/roomDraft.types';

/** Offers the unsaved rooms of one project, or without `projectId`, of every project. */
export function DraftBanners({ projectId }: { projectId?: string }) {
  const { t } = useTranslation(['projects', 'common']);
  const { recoveredDrafts, discardDraft } = useRecoveredDrafts(projectId);

  function openDraft(draft: RoomDraft) {
    // From the project list, the project opens too, so that saving returns to it.
    if (projectId === undefined) router.navigate(getProjectPath(draft.projectId));
    router.navigate(getRoomPath(draft.projectId, draft.id));
  }

  return recoveredDrafts.map(({ draft, project }) => (
    <Banner
      key={draft.id}
      tint="accent"
      icon={PencilLine}
      title={t('draft.title', { label: draft.label })}
      message={t('draft.message', { project: project.name })}
      actions={[
        {
          label: t('draft.continue'),
          onPress: () => openDraft(draft),
        },
        { label: t('common:actions.discard'), onPress: () => void discardDraft(draft) },
      ]}
    />
  ));
}
