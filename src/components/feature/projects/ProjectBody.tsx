import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { TotalsCard } from '@/components/shared/totals/TotalsCard';
import { Button } from '@/components/ui/Button';
import { getRoomPath, NEW_ROOM_ID } from '@/hooks/app/navigation';
import { useIsNarrowScreen, useIsShortScreen } from '@/hooks/app/useScreenSize';
import { useScrollActivity } from '@/hooks/app/useScrollActivity';
import type { ProjectDetails } from '@/hooks/projects/useProject';
import type { Room } from '@/types/room.types';

import type { PricingSheet } from './ProjectChips';
import { ProjectNotices } from './ProjectNotices';
import { RoomList } from './RoomList';

interface ProjectBodyProps {
  details: ProjectDetails;
  totalsHeightPx: number;
  onTotalsHeightChange: (heightPx: number) => void;
  onOpenSheet: (sheet: PricingSheet | 'walls') => void;
  onOpenRoomMenu: (room: Room) => void;
}

/** The rooms, with the totals bar floating over their end. */
export function ProjectBody({
  details,
  totalsHeightPx,
  onTotalsHeightChange,
  onOpenSheet,
  onOpenRoomMenu,
}: ProjectBodyProps) {
  const { t } = useTranslation('projects');
  const { isScrolling, onScroll } = useScrollActivity();
  const isShortScreen = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();
  const { project, rooms, unreadableRooms, figures } = details;

  return (
    <View className="flex-1">
      {rooms.length + unreadableRooms.length > 0 ? (
        <RoomList
          details={details}
          bottomInsetPx={totalsHeightPx}
          onOpenSheet={onOpenSheet}
          onScroll={onScroll}
          onOpenMenu={onOpenRoomMenu}
        />
      ) : (
        <View className="flex-1" style={{ paddingBottom: totalsHeightPx }}>
          <StatusMessage
            illustration={<ProjectNotices details={details} onOpenSheet={onOpenSheet} />}
            icon={Ruler}
            title={t('project.emptyTitle')}
            message={t('project.emptyMessage')}
          />
        </View>
      )}
      <View className="absolute inset-x-0 bottom-0 h-6 bg-background" />
      <View
        className="absolute inset-x-4 bottom-0"
        onLayout={({ nativeEvent }) => {
          // The list keeps the expanded height as its inset, so collapsing does not move it.
          if (!isScrolling) onTotalsHeightChange(nativeEvent.layout.height);
        }}
      >
        <TotalsCard
          pricing={project}
          figures={figures}
          isCollapsed={isScrolling || isShortScreen}
          isIncomplete={unreadableRooms.length > 0}
          onAddPrice={() => onOpenSheet('price')}
          onOpenBreakdown={() => onOpenSheet('buffer')}
          aside={
            <Button
              label={t('project.addRoom')}
              icon={isNarrowScreen ? undefined : Plus}
              variant="inverse"
              size="small"
              className="min-h-12 grow"
              onPress={() => router.navigate(getRoomPath(project.id, NEW_ROOM_ID))}
            />
          }
        />
      </View>
    </View>
  );
}
