import { useTranslation } from 'react-i18next';

import { RoomVisualizer } from '@/components/shared/plan/RoomVisualizer';
import { WasteBreakdown } from '@/components/shared/totals/WasteBreakdown';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { PagedItems } from '@/components/ui/PagedItems';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/app/useAppContext';
import {
  calculateRoomEstimate,
  getEffectiveBuffer,
  getEffectivePrice,
  hasRoomPrice,
} from '@/lib/estimate/estimate';
import { calculateFigures, listOtherBases } from '@/lib/estimate/figures';
import { getSideLetter } from '@/lib/format/sideLetter';
import { calculateEdgeLength, getEdges, getOutline } from '@/lib/geometry/outline';
import { getWall } from '@/lib/geometry/walls';
import type { Pricing } from '@/types/project.types';
import type { Room } from '@/types/room.types';

const PLAN_HEIGHT_PX = 208;

function SideList({ room }: { room: Room }) {
  const { t } = useTranslation(['sharing', 'rooms']);
  const { formatLength, formatThickness } = useFormatter();

  function describeWall(sideIndex: number) {
    const { type, thicknessMm } = getWall(room.walls, sideIndex);
    if (type === 'none') return undefined;
    const thickness = formatThickness(thicknessMm, room.inputUnit);
    return t('viewer.wall', { type: t(`rooms:walls.type.${type}`), thickness });
  }

  return (
    <PagedItems items={getEdges(getOutline(room))}>
      {(edges) => (
        <ListGroup title={t('viewer.sides')}>
          {edges.map((edge, sideIndex) => (
            <ListRow
              key={sideIndex}
              label={`${getSideLetter(sideIndex)} · ${formatLength(calculateEdgeLength(edge), room.inputUnit)}`}
              value={describeWall(sideIndex)}
            />
          ))}
        </ListGroup>
      )}
    </PagedItems>
  );
}

interface RoomDetailsSheetProps {
  pricing: Pricing;
  room: Room;
  spaceTypeName: string | undefined;
  onClose: () => void;
}

export function RoomDetailsSheet({ pricing, room, spaceTypeName, onClose }: RoomDetailsSheetProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const figures = calculateFigures(pricing, calculateRoomEstimate(pricing, room));
  const unit = formatter.getAreaUnit(pricing.displayUnit);
  const dimensions = formatter.formatDimensions(room, room.inputUnit);

  return (
    <Sheet
      title={room.label}
      subtitle={[spaceTypeName, dimensions].filter(Boolean).join(' · ')}
      isFullHeight
      onClose={onClose}
    >
      <RoomVisualizer
        shape={room}
        walls={room.walls}
        unit={room.inputUnit}
        heightPx={PLAN_HEIGHT_PX}
        hasSideLetters
        caption={{ value: formatter.formatNumber(figures.areas.net), unit }}
      />
      <WasteBreakdown pricing={pricing} figures={figures} />
      <ListGroup>
        {hasRoomPrice(pricing, room) && (
          <ListRow
            label={t('fields.price', { unit })}
            value={formatter.formatPrice(getEffectivePrice(pricing, room), pricing.currency)}
          />
        )}
        <ListRow
          label={t('buffer.shortLabel')}
          value={formatter.formatPercent(getEffectiveBuffer(pricing, room))}
        />
        {pricing.areaBasis === 'loaded' && (
          <ListRow
            label={t('basis.loadFactor')}
            value={formatter.formatPercent(pricing.loadFactorPct)}
          />
        )}
        {listOtherBases(pricing).map((basis) => (
          <ListRow
            key={basis}
            label={t(`basis.area.${basis}`)}
            value={formatter.formatArea(figures.areas[basis], pricing.displayUnit)}
          />
        ))}
      </ListGroup>
      <SideList room={room} />
    </Sheet>
  );
}
