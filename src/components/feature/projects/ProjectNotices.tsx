import { router } from 'expo-router';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Link from 'lucide-react-native/icons/link';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PriceReviewBanner } from '@/components/shared/PriceReviewBanner';
import { UnreadableCard } from '@/components/shared/UnreadableCard';
import { Banner } from '@/components/ui/Banner';
import { getSharePath } from '@/hooks/app/navigation';
import type { ProjectDetails } from '@/hooks/projects/useProject';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useRoomActions } from '@/hooks/rooms/useRoomActions';
import { findUnreviewedPriceUnit } from '@/lib/projects/priceReview';
import { getShareStatus } from '@/lib/projects/shareStatus';
import { listRoomsWithoutWalls } from '@/lib/rooms/wallEdits';

import { DraftBanners } from './DraftBanners';

interface ProjectNoticesProps {
  details: ProjectDetails;
  onOpenSheet: (sheet: 'walls') => void;
}

/** Everything about the project that needs the user's attention, above its rooms. */
export const ProjectNotices = memo(function ProjectNotices({
  details,
  onOpenSheet,
}: ProjectNoticesProps) {
  const { t } = useTranslation('projects');
  const { resolvePriceUnits } = useProjectActions();
  const { reloadRooms, removeUnreadableRoom } = useRoomActions(details);
  const { project, rooms, unreadableRooms } = details;
  const noWallsCount = project.areaBasis === 'net' ? 0 : listRoomsWithoutWalls(rooms).length;

  return (
    <View className="gap-2.5">
      <PriceReviewBanner
        priceUnit={findUnreviewedPriceUnit(details)}
        displayUnit={project.displayUnit}
        onResolve={(resolution) => resolvePriceUnits(project.id, resolution)}
      />
      <DraftBanners projectId={project.id} />
      {unreadableRooms.map((record) => (
        <UnreadableCard
          key={record.id}
          title={t('project.unreadableRoom')}
          record={record}
          onRetry={reloadRooms}
          onRemove={() => removeUnreadableRoom(record.id)}
        />
      ))}
      {getShareStatus(project) === 'changed' && (
        <Banner
          tint="waste"
          icon={Link}
          title={t('project.changedTitle')}
          message={t('project.changedMessage')}
          actions={[
            {
              label: t('project.reviewLink'),
              onPress: () => router.navigate(getSharePath(project.id)),
            },
          ]}
        />
      )}
      {noWallsCount > 0 && (
        <Banner
          tint="neutral"
          icon={BrickWall}
          title={t('project.noWalls', { count: noWallsCount })}
          message={t('project.noWallsMessage')}
          actions={[{ label: t('walls.title'), onPress: () => onOpenSheet('walls') }]}
        />
      )}
      <View />
    </View>
  );
});
