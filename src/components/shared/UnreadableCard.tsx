import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useFeedback } from '@/hooks/app/useFeedback';
import type { UnreadableRecord } from '@/types/storage.types';

interface UnreadableCardProps {
  title: string;
  record: UnreadableRecord;
  onRetry: () => Promise<unknown>;
  onRemove: () => Promise<unknown>;
}

/** Stands in for a stored record that could not be opened. */
export function UnreadableCard({ title, record, onRetry, onRemove }: UnreadableCardProps) {
  const { t } = useTranslation();
  const { confirmDestructiveAction } = useFeedback();

  async function confirmRemoval() {
    const isConfirmed = await confirmDestructiveAction({
      title: t('unreadable.removeTitle'),
      message: t('unreadable.removeMessage'),
      confirmLabel: t('actions.remove'),
    });
    if (isConfirmed) await onRemove();
  }

  return (
    <Banner
      tint="danger"
      icon={TriangleAlert}
      title={title}
      message={t(`unreadable.${record.reason}`)}
      actions={[
        // The card stays when the retry fails, which already reports the failure.
        { label: t('actions.tryAgain'), onPress: () => onRetry().catch(() => undefined) },
        { label: t('actions.remove'), onPress: () => void confirmRemoval() },
      ]}
    />
  );
}
