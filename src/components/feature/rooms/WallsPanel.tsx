import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { PagedItems } from '@/components/ui/PagedItems';
import { Panel } from '@/components/ui/Panel';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { calculateEdgeLength, getEdges, getOutline } from '@/lib/geometry/outline';
import { getWall } from '@/lib/geometry/walls';
import { getDraftWalls, listSelectedSides } from '@/lib/rooms/draftWalls';

import { WallEditor } from './WallEditor';
import { WallRow } from './WallRow';

interface WallsPanelProps {
  editor: RoomEditor;
  /** Null selects all sides. */
  selectedSideIndex: number | null;
  onSelect: (sideIndex: number | null) => void;
}

export function WallsPanel({ editor, selectedSideIndex, onSelect }: WallsPanelProps) {
  const { t } = useTranslation('rooms');
  const { draft, shape } = editor;
  const walls = getDraftWalls(draft);
  const sideLengthsMm: (number | null)[] = shape
    ? getEdges(getOutline(shape)).map(calculateEdgeLength)
    : listSelectedSides(draft, null).map(() => null);
  // Selecting another side would hide the invalid text.
  const isSelectionLocked = draft.invalidThickness !== null;

  return (
    <>
      <View className="-mb-2 min-h-11 flex-row items-center justify-between">
        <AppText role="heading" variant="heading">
          {t('walls.title')}
        </AppText>
        {selectedSideIndex !== null && (
          <Button
            label={t('walls.setAll')}
            variant="link"
            size="small"
            className="-mr-2"
            isDisabled={isSelectionLocked}
            onPress={() => onSelect(null)}
          />
        )}
      </View>
      {selectedSideIndex === null && (
        <Panel>
          <AppText variant="strong" className="px-3.5 py-3">
            {t('walls.setAll')}
          </AppText>
          <WallEditor editor={editor} sideIndex={null} />
        </Panel>
      )}
      <PagedItems items={sideLengthsMm} minVisibleCount={(selectedSideIndex ?? 0) + 1}>
        {(visibleLengthsMm) => (
          <ListGroup>
            {visibleLengthsMm.map((lengthMm, sideIndex) => {
              const isSelected = sideIndex === selectedSideIndex;
              return (
                <View key={sideIndex}>
                  <WallRow
                    {...getWall(walls, sideIndex)}
                    lengthMm={lengthMm}
                    inputUnit={draft.inputUnit}
                    isSelected={isSelected}
                    isDisabled={isSelectionLocked && !isSelected}
                    onSelect={onSelect}
                  />
                  {isSelected && <WallEditor editor={editor} sideIndex={sideIndex} />}
                </View>
              );
            })}
          </ListGroup>
        )}
      </PagedItems>
    </>
  );
}
