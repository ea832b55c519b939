import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { PagedItems } from '@/components/ui/PagedItems';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { BufferPreview } from '@/hooks/projects/useBufferPreview';
import type { Pricing } from '@/types/project.types';
import type { Room } from '@/types/room.types';

const MAX_NAMED_ROOM_COUNT = 8;

/** The quantity to order, its cost and its rooms, for each price. */
export function PriceGroupList({
  pricing,
  groups,
}: {
  pricing: Pricing;
  groups: BufferPreview['priceGroups'];
}) {
  const { t } = useTranslation(['projects', 'common']);
  const { formatArea, formatMoney, formatRate } = useFormatter();

  function formatRoomLabels(rooms: readonly Room[]) {
    const labels = rooms
      .slice(0, MAX_NAMED_ROOM_COUNT)
      .map(({ label }) => label)
      .join(', ');
    const count = rooms.length - MAX_NAMED_ROOM_COUNT;
    return count > 0 ? t('buffer.groupRooms', { labels, count }) : labels;
  }

  return (
    <PagedItems items={groups}>
      {(visibleGroups) => (
        <ListGroup title={t('buffer.byPrice')} note={t('buffer.byPriceNote')}>
          {visibleGroups.map(({ price, rooms, figures }) => (
            <View key={price} accessible testID="price-group" className="gap-0.5 px-3.5 py-2.5">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <AppText variant="heading" className="max-w-full">
                  {figures
                    ? formatArea(figures.quantity, pricing.displayUnit)
                    : t('common:noValue')}
                </AppText>
                {figures && (
                  <AppText variant="heading" className="max-w-full">
                    {formatMoney(figures.cost, pricing.currency)}
                  </AppText>
                )}
              </View>
              <AppText
                variant="small"
                tone="muted"
              >{`${formatRate(price, pricing)} · ${formatRoomLabels(rooms)}`}</AppText>
            </View>
          ))}
        </ListGroup>
      )}
    </PagedItems>
  );
}
