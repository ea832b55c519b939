import { useTranslation } from 'react-i18next';

import { getOutline } from '@/lib/geometry/outline';
import { estimateLabelWidth } from '@/lib/plan/dimensionLayout';
import { arrangeOutlines } from '@/lib/plan/stripLayout';
import type { RoomShape } from '@/types/room.types';

import { DimensionLabel } from './DimensionLabel';
import { PlanShape } from './PlanShape';
import { PlanSurface } from './PlanSurface';

const MAX_DRAWN_ROOM_COUNT = 5;
const COUNT_LABEL_INSET_PX = 12;

/** A project's first rooms side by side, at one scale. `rooms` is null while they load. */
export function RoomStrip({
  rooms,
  className,
}: {
  rooms: readonly RoomShape[] | null;
  className: string;
}) {
  const { t } = useTranslation();
  if (!rooms) return <PlanSurface className={className} />;

  const outlines = rooms.slice(0, MAX_DRAWN_ROOM_COUNT).map(getOutline);
  const omittedCount = rooms.length - outlines.length;
  const omittedLabel = t('plan.moreRooms', { count: omittedCount });
  const labelWidthPx = estimateLabelWidth(omittedLabel);
  const reservedWidthPx = omittedCount > 0 ? labelWidthPx + COUNT_LABEL_INSET_PX : 0;

  return (
    <PlanSurface className={className}>
      {({ widthPx, heightPx }) => (
        <>
          {arrangeOutlines(outlines, { widthPx: widthPx - reservedWidthPx, heightPx }).map(
            (plan, roomIndex) => (
              <PlanShape key={roomIndex} {...plan} />
            ),
          )}
          {omittedCount > 0 && (
            <DimensionLabel
              text={omittedLabel}
              center={{ xPx: widthPx - COUNT_LABEL_INSET_PX - labelWidthPx / 2, yPx: heightPx / 2 }}
            />
          )}
          {rooms.length === 0 && (
            <DimensionLabel
              text={t('plan.noRooms')}
              center={{ xPx: widthPx / 2, yPx: heightPx / 2 }}
            />
          )}
        </>
      )}
    </PlanSurface>
  );
}
