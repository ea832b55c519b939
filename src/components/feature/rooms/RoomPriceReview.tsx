import { PriceReviewBanner } from '@/components/shared/PriceReviewBanner';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { findUnreviewedEntryUnit, resolvePriceEntry } from '@/lib/input/priceInput';
import { findUnreviewedPriceUnit, type PriceResolution } from '@/lib/projects/priceReview';

/** Warns about the project's price and this room's. The choice applies to the whole project. */
export function RoomPriceReview({
  editor: { draft, project, updateDraft },
}: {
  editor: RoomEditor;
}) {
  const { locale } = useFormatter();
  const { resolvePriceUnits } = useProjectActions();
  const draftPriceUnit = findUnreviewedEntryUnit(draft, project.displayUnit, locale);

  async function resolvePrices(resolution: PriceResolution) {
    const isSaved = await resolvePriceUnits(project.id, resolution);
    if (isSaved && draftPriceUnit)
      updateDraft(resolvePriceEntry(draft, resolution, project, locale));
  }

  return (
    <PriceReviewBanner
      priceUnit={draftPriceUnit ?? findUnreviewedPriceUnit({ project, rooms: [] })}
      displayUnit={project.displayUnit}
      onResolve={resolvePrices}
    />
  );
}
