import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WallFields } from '@/components/shared/fields/WallFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useRoomActions } from '@/hooks/rooms/useRoomActions';
import { formatThicknessText, parseThicknessText } from '@/lib/input/thicknessInput';
import { getUsualThickness, listRoomsWithoutWalls } from '@/lib/rooms/wallEdits';
import type { ProjectContents } from '@/types/project.types';
import type { WallType } from '@/types/room.types';

/** Gives every room that has no walls the same wall on all sides. */
export function AddWallsSheet({
  contents,
  onClose,
}: {
  contents: ProjectContents;
  onClose: () => void;
}) {
  const { t } = useTranslation('projects');
  const { locale } = useFormatter();
  const { addMissingWalls } = useRoomActions(contents);
  const [rooms] = useState(() => listRoomsWithoutWalls(contents.rooms));
  const [type, setType] = useState<WallType>('shared');
  const [typedText, setTypedText] = useState<string | null>(null);
  const inputUnit = rooms[0]?.inputUnit ?? contents.project.displayUnit;
  const thicknessText =
    typedText ?? formatThicknessText(getUsualThickness(type, inputUnit), inputUnit, locale);
  const thicknessMm = parseThicknessText(thicknessText, inputUnit, locale).value ?? 0;

  async function saveWalls() {
    if (await addMissingWalls({ type, thicknessMm })) onClose();
  }

  return (
    <Sheet
      title={t('walls.title')}
      subtitle={t('walls.subtitle')}
      hasUnsavedChanges={typedText !== null}
      onClose={onClose}
      footer={
        <Button
          label={t('walls.submit', { count: rooms.length })}
          isDisabled={type === 'none' || thicknessMm === 0}
          onPress={saveWalls}
        />
      }
    >
      <WallFields
        inputUnit={inputUnit}
        type={type}
        thicknessText={thicknessText}
        placeholder="0"
        onTypeChange={setType}
        onThicknessChange={setTypedText}
      />
    </Sheet>
  );
}
