import { useTranslation } from 'react-i18next';

import { RoomVisualizer } from '@/components/shared/plan/RoomVisualizer';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsKeyboardVisible } from '@/hooks/app/useDevice';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { getDraftWalls } from '@/lib/rooms/draftWalls';

const HEIGHT_PX = 208;
const SHORT_SCREEN_HEIGHT_PX = 160;
const COMPACT_HEIGHT_PX = 116;

interface EditorPlanProps {
  editor: RoomEditor;
  isWallsPanel: boolean;
  activeSideIndex: number | null;
}

export function EditorPlan({
  editor: { draft, project, shape, figures },
  isWallsPanel,
  activeSideIndex,
}: EditorPlanProps) {
  const { t } = useTranslation('rooms');
  const { formatNumber, getAreaUnit } = useFormatter();
  const isKeyboardVisible = useIsKeyboardVisible();
  const fullHeightPx = useIsShortScreen() ? SHORT_SCREEN_HEIGHT_PX : HEIGHT_PX;
  const unit = getAreaUnit(project.displayUnit);
  const area = figures?.areas[isWallsPanel ? 'gross' : 'net'];
  const captionUnit = isWallsPanel ? t('summary.grossUnit', { unit }) : unit;
  return (
    <RoomVisualizer
      shape={shape}
      walls={getDraftWalls(draft)}
      unit={draft.inputUnit}
      heightPx={isKeyboardVisible ? COMPACT_HEIGHT_PX : fullHeightPx}
      activeSideIndex={activeSideIndex}
      hasSideLetters={isWallsPanel}
      caption={area === undefined ? undefined : { value: formatNumber(area), unit: captionUnit }}
    />
  );
}
