import { FlashList } from '@shopify/flash-list';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoomCard } from '@/components/shared/RoomCard';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { TotalsCard } from '@/components/shared/totals/TotalsCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Tag';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import { useEstimateCopy } from '@/hooks/sharing/useEstimateCopy';
import type { Figures } from '@/lib/estimate/figures';
import { formatShareDate } from '@/lib/sharing/shareDates';
import { GUTTER_PX } from '@/theme/tokens';
import type { SharedEstimate } from '@/types/share.types';

import { RoomDetailsSheet } from './RoomDetailsSheet';

const MAX_HEADER_NAME_LENGTH = 18;

interface SharedEstimateViewProps {
  estimate: SharedEstimate;
  figures: Figures;
  sharedAt: string;
}

export function SharedEstimateView({ estimate, figures, sharedAt }: SharedEstimateViewProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const isNarrowScreen = useIsNarrowScreen();
  const saveCopy = useEstimateCopy(estimate);
  const [selectedRoomId, setSelectedRoomId] = useState<string | null>(null);
  const { project, rooms, spaceTypeNamesById } = estimate;
  const selectedRoom = rooms.find(({ id }) => id === selectedRoomId);
  const isNameInHeader = !isNarrowScreen && project.name.length <= MAX_HEADER_NAME_LENGTH;
  const viewOnlyTag = <Tag label={t('viewer.viewOnly')} icon={Eye} />;

  const header = (
    <ScreenHeader
      exit="close"
      title={isNameInHeader ? project.name : t('viewer.title')}
      subtitle={t('viewer.sharedOn', { date: formatShareDate(sharedAt) })}
    >
      {isNameInHeader && viewOnlyTag}
    </ScreenHeader>
  );

  const totals = (
    <View className="gap-2.5 pb-2.5">
      {!isNameInHeader && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText variant="heading" className="max-w-full">
            {project.name}
          </AppText>
          {viewOnlyTag}
        </View>
      )}
      <TotalsCard
        pricing={project}
        figures={figures}
        aside={
          <View accessible className="ml-auto items-end">
            <AppText variant="label" tone="totalsText">
              {t('common:roomCount', { count: rooms.length })}
            </AppText>
            <AppText variant="small" tone="totalsLabel">
              {t('viewer.basis', { basis: t(`common:basis.name.${project.areaBasis}`) })}
            </AppText>
          </View>
        }
      />
    </View>
  );

  return (
    <>
      <Screen
        header={header}
        footer={<Button label={t('viewer.saveCopy')} icon={CopyPlus} onPress={saveCopy} />}
        hasFooterBorder
      >
        <FlashList
          data={rooms}
          keyExtractor={({ id }) => id}
          renderItem={({ item: room }) => (
            <View className="pb-2.5">
              <RoomCard
                pricing={project}
                room={room}
                spaceTypeName={spaceTypeNamesById.get(room.spaceTypeId)}
                onPress={() => setSelectedRoomId(room.id)}
              />
            </View>
          )}
          ListHeaderComponent={totals}
          ListEmptyComponent={
            <AppText tone="muted" className="py-10 text-center">
              {t('viewer.noRooms')}
            </AppText>
          }
          contentContainerStyle={{ paddingHorizontal: GUTTER_PX }}
        />
      </Screen>
      {selectedRoom && (
        <RoomDetailsSheet
          pricing={project}
          room={selectedRoom}
          spaceTypeName={spaceTypeNamesById.get(selectedRoom.spaceTypeId)}
          onClose={() => setSelectedRoomId(null)}
        />
      )}
    </>
  );
}
