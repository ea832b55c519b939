import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomStrip } from '@/components/shared/plan/RoomStrip';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { getProjectPath } from '@/hooks/app/navigation';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useProject } from '@/hooks/projects/useProject';
import { formatRelativeDay } from '@/lib/format/dateFormat';
import type { ProjectMatch } from '@/lib/projects/projectSearch';
import { getShareStatus } from '@/lib/projects/shareStatus';
import type { Project } from '@/types/project.types';

interface ProjectCardProps extends ProjectMatch {
  onOpenMenu: (project: Project) => void;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  roomLabel,
  onOpenMenu,
}: ProjectCardProps) {
  const { t } = useTranslation(['projects', 'common']);
  const { formatArea, formatMoney } = useFormatter();
  const { details } = useProject(project.id);
  const shareStatus = getShareStatus(project);
  const shareLabel = shareStatus === 'notShared' ? null : t(`card.${shareStatus}`);
  const incompleteLabel = details?.unreadableRooms.length ? t('card.incomplete') : null;
  const roomCount = t('common:roomCount', { count: (details?.rooms ?? project.roomOrder).length });
  const summary = details
    ? `${roomCount} · ${formatArea(details.figures.basisArea, project.displayUnit)}`
    : roomCount;
  const cost = details && formatMoney(details.figures.cost, project.currency);
  const day = formatRelativeDay(project.updatedAt);

  return (
    <Panel className="mb-3">
      <Touchable
        label={[project.name, cost, summary, incompleteLabel, shareLabel, day]
          .filter(Boolean)
          .join(', ')}
        onPress={() => router.navigate(getProjectPath(project.id))}
      >
        <RoomStrip rooms={details?.rooms ?? null} className="h-24" />
        <View className="gap-2 py-3 pl-4 pr-10">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText
              variant="heading"

              className="max-w-full"
              testID="project-name"
            >
              {project.name}
            </AppText>
            {cost === null ? (
              <View className="h-4 w-20 rounded-full bg-surface" />
            ) : (
              <AppText variant="heading" tone="accent" className="max-w-full">
                {cost}
              </AppText>
            )}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <AppText variant="small" tone="muted" className="max-w-full grow">
              {summary}
            </AppText>
            {incompleteLabel !== null && <Tag label={incompleteLabel} tint="danger" />}
            {shareLabel !== null && (
              <Tag
                label={shareLabel}
                icon={Link}
                tint={shareStatus === 'changed' ? 'waste' : 'accent'}
              />
            )}
            <AppText variant="small" tone="muted">
              {day}
            </AppText>
          </View>
          {roomLabel !== undefined && (
            <View className="flex-row">
              <Tag label={roomLabel} icon={Search} tint="neutral" />
            </View>
          )}
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        label={t('common:actions.moreFor', { name: project.name })}
        variant="quiet"
        className="absolute right-0 top-27.5"
        onPress={() => onOpenMenu(project)}
      />
    </Panel>
  );
});
