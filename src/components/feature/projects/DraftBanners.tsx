import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { getRoomPath } from '@/hooks/app/navigation';
import { useRecoveredDrafts } from '@/hooks/rooms/useRecoveredDrafts';

/** Offers the unsaved rooms of one project, or without `projectId`, of every project. */
export function DraftBanners({ projectId }: { projectId?: string }) {
  const { t } = useTranslation(['projects', 'common']);
  const { recoveredDrafts, discardDraft } = useRecoveredDrafts(projectId);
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
          onPress: () => router.navigate(getRoomPath(project.id, draft.id)),
        },
        { label: t('common:actions.discard'), onPress: () => void discardDraft(draft) },
      ]}
    />
  ));
}
