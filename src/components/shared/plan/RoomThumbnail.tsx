import { fitViewport } from '@/lib/drawing/viewport';
import { calculateBounds, getOutline } from '@/lib/geometry/outline';
import type { RoomShape } from '@/types/room.types';

import { PlanShape } from './PlanShape';
import { PlanSurface } from './PlanSurface';

const MARGIN_FRACTION = 0.15;

export function RoomThumbnail({ shape, sizePx }: { shape: RoomShape; sizePx: number }) {
  const vertices = getOutline(shape);
  const marginPx = sizePx * MARGIN_FRACTION;
  const insets = { top: marginPx, right: marginPx, bottom: marginPx, left: marginPx };
  return (
    <PlanSurface size={{ widthPx: sizePx, heightPx: sizePx }} className="rounded-control">
      {(size) => (
        <PlanShape
          vertices={vertices}
          viewport={fitViewport(calculateBounds(vertices), size, insets)}
        />
      )}
    </PlanSurface>
  );
}
