import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReadingButtons } from '@/components/shared/fields/ReadingButtons';
import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { InputBox } from '@/components/ui/InputBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useProblemMessage } from '@/hooks/forms/useProblemMessage';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import {
  formatThicknessText,
  getThicknessUnit,
  parseThicknessText,
} from '@/lib/input/thicknessInput';
import {
  applyThicknessEntry,
  getDraftWalls,
  listSelectedSides,
  setDraftWalls,
} from '@/lib/rooms/draftWalls';
import { findCommonWall, setWallType } from '@/lib/rooms/wallEdits';
import { MAX_WALL_THICKNESS_MM, WALL_TYPES, type WallType } from '@/types/room.types';

interface WallEditorProps {
  editor: RoomEditor;
  /** Null edits all sides. */
  sideIndex: number | null;
}

export function WallEditor({ editor: { draft, updateDraft }, sideIndex }: WallEditorProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const { locale, formatThickness } = useFormatter();
  const { inputUnit } = draft;
  const sideIndexes = listSelectedSides(draft, sideIndex);
  const walls = getDraftWalls(draft);
  const { type, thicknessMm } = findCommonWall(walls, sideIndexes);
  const [wallsBeforeTyping, setWallsBeforeTyping] = useState(walls);
  const [typedText, setTypedText] = useState(draft.invalidThickness?.text);
  const text =
    typedText ?? (thicknessMm ? formatThicknessText(thicknessMm, inputUnit, locale) : '');
  const { problem } = parseThicknessText(text, inputUnit, locale);
  const error = useProblemMessage(
    problem,
    t('common:problems.thicknessRange', {
      maximum: formatThickness(MAX_WALL_THICKNESS_MM, inputUnit),
    }),
  );

  function changeThickness(nextText: string) {
    setTypedText(nextText);
    // Each keystroke starts from the earlier walls, so refusing "2400" does not leave 240 behind.
    const restoredWalls = setDraftWalls(draft, wallsBeforeTyping);
    const entry = { sideIndex, text: nextText };
    updateDraft({ ...restoredWalls, ...applyThicknessEntry(draft, entry, locale) });
  }

  function changeType(nextType: WallType) {
    const nextWalls = setWallType(walls, sideIndexes, nextType, inputUnit);
    if (!problem) setTypedText(undefined);
    setWallsBeforeTyping(nextWalls);
    updateDraft(setDraftWalls(draft, nextWalls));
  }

  return (
    <View className="gap-2.5 px-3.5 pb-3.5">
      <SegmentedControl
        label={t('walls.typeLabel')}
        options={WALL_TYPES.map((value) => ({ value, label: t(`walls.type.${value}`) }))}
        value={type}
        onChange={changeType}
      />
      <Field error={error} footer={<ReadingButtons problem={problem} onSelect={changeThickness} />}>
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="label">{t('walls.thickness')}</AppText>
          <InputBox
            label={t('walls.thickness')}
            suffix={t(`common:units.length.${getThicknessUnit(inputUnit)}`)}
            placeholder={thicknessMm === null ? t('walls.mixed') : '0'}
            isNumeric
            isInvalid={error !== undefined}
            value={text}
            onChangeText={changeThickness}
            className="w-1/2"
          />
        </View>
      </Field>
      <View className="gap-0.5">
        {WALL_TYPES.map((wallType) => (
          <AppText key={wallType} variant="note" tone={wallType === type ? 'foreground' : 'muted'}>
            {`${t(`walls.type.${wallType}`)}: ${t(`walls.explanation.${wallType}`)}`}
          </AppText>
        ))}
      </View>
    </View>
  );
}
