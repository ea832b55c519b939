import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WallFields } from '@/components/shared/fields/WallFields';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { formatThicknessText } from '@/lib/input/thicknessInput';
import {
  applyThicknessEntry,
  getDraftWalls,
  listSelectedSides,
  setDraftWalls,
} from '@/lib/rooms/draftWalls';
import { findCommonWall, setWallType } from '@/lib/rooms/wallEdits';
import type { WallType } from '@/types/room.types';

interface WallEditorProps {
  editor: RoomEditor;
  /** Null edits all sides. */
  sideIndex: number | null;
}

export function WallEditor({ editor: { draft, updateDraft }, sideIndex }: WallEditorProps) {
  const { t } = useTranslation('rooms');
  const { locale } = useFormatter();
  const { inputUnit } = draft;
  const sideIndexes = listSelectedSides(draft, sideIndex);
  const walls = getDraftWalls(draft);
  const { type, thicknessMm } = findCommonWall(walls, sideIndexes);
  const [wallsBeforeTyping, setWallsBeforeTyping] = useState(walls);
  const [typedText, setTypedText] = useState(draft.invalidThickness?.text);
  const storedText = thicknessMm ? formatThicknessText(thicknessMm, inputUnit, locale) : '';

  function changeThickness(text: string) {
    setTypedText(text);
    // Each keystroke starts from the earlier walls, so refusing "2400" does not leave 240 behind.
    const restoredWalls = setDraftWalls(draft, wallsBeforeTyping);
    updateDraft({ ...restoredWalls, ...applyThicknessEntry(draft, { sideIndex, text }, locale) });
  }

  function changeType(nextType: WallType) {
    const nextWalls = setWallType(walls, sideIndexes, nextType, inputUnit);
    if (!draft.invalidThickness) setTypedText(undefined);
    setWallsBeforeTyping(nextWalls);
    updateDraft(setDraftWalls(draft, nextWalls));
  }

  return (
    <View className="px-3.5 pb-3.5">
      <WallFields
        inputUnit={inputUnit}
        type={type}
        thicknessText={typedText ?? storedText}
        placeholder={thicknessMm === null ? t('walls.mixed') : '0'}
        onTypeChange={changeType}
        onThicknessChange={changeThickness}
      />
    </View>
  );
}
