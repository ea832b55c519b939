import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import { calculateRoomEstimate, hasRoomPrice } from '@/lib/estimate/estimate';
import { convertArea } from '@/lib/estimate/figures';
import type { Pricing } from '@/types/project.types';
import type { Room } from '@/types/room.types';

import { RoomThumbnail } from './plan/RoomThumbnail';

interface RoomCardProps {
  pricing: Pricing;
  room: Room;
  spaceTypeName: string | undefined;
  onPress: () => void;
  /** Controls at the right edge. */
  trailing?: ReactNode;
}

export function RoomCard({ pricing, room, spaceTypeName, onPress, trailing }: RoomCardProps) {
  const { t } = useTranslation();
  const { formatArea, formatDimensions, formatMoney, formatNumber, formatOverrides } =
    useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const { displayUnit, currency } = pricing;
  const estimate = calculateRoomEstimate(pricing, room);
  const cost = hasRoomPrice(pricing, room) ? formatMoney(estimate.cost.toFixed(), currency) : '';
  const netArea = formatNumber(convertArea(estimate.netAreaMm2, displayUnit));
  const gross = `${t('basis.name.gross')} ${formatArea(convertArea(estimate.grossAreaMm2, displayUnit), displayUnit)}`;
  const dimensions = formatDimensions(room, room.inputUnit);
  const overrides = formatOverrides(room, pricing);
  const spokenDetails = [
    room.label,
    cost,
    spaceTypeName,
    dimensions,
    `${t('basis.name.net')} ${netArea}`,
    gross,
    overrides,
  ];

  return (
    <Panel className="flex-row">
      <Touchable
        label={spokenDetails.filter(Boolean).join(', ')}
        onPress={onPress}
        className={`flex-1 flex-row items-center gap-3 py-3 pl-2.5 ${trailing ? 'pr-0' : 'pr-3.5'}`}
      >
        <RoomThumbnail shape={room} sizePx={isNarrowScreen ? 48 : 76} />
        <View className="flex-1 gap-1.5">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <AppText variant="heading" className="max-w-full" testID="room-label">
              {room.label}
            </AppText>
            <AppText variant="heading" className="max-w-full">
              {cost}
            </AppText>
          </View>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            {spaceTypeName !== undefined && <Tag label={spaceTypeName} />}
            {overrides ? (
              <Tag label={overrides} tint="waste" />
            ) : (
              <AppText variant="caption" tone="muted" className="max-w-full">
                {dimensions}
              </AppText>
            )}
          </View>
          <View className="flex-row flex-wrap gap-x-2">
            <AppText variant="note" tone="muted" className="max-w-full">
              {`${t('basis.name.net')} `}
              <AppText variant="caption" className="font-title">
                {netArea}
              </AppText>
            </AppText>
            <AppText variant="note" tone="muted" className="max-w-full">
              {gross}
            </AppText>
          </View>
        </View>
      </Touchable>
      {trailing}
    </Panel>
  );
}
