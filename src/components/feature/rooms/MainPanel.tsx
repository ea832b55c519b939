import BrickWall from 'lucide-react-native/icons/brick-wall';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldRow } from '@/components/shared/fields/FieldRow';
import { NameField } from '@/components/shared/fields/NameField';
import { RectangleFields } from '@/components/shared/fields/RectangleFields';
import { UnitControl } from '@/components/shared/fields/UnitControl';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Tag } from '@/components/ui/Tag';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsKeyboardVisible } from '@/hooks/app/useDevice';
import type { RectangleFocus } from '@/hooks/forms/useRectangleFocus';
import type { EditorCommands } from '@/hooks/rooms/useEditorCommands';
import type { EditorNavigation } from '@/hooks/rooms/useEditorNavigation';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { useSpaceTypes } from '@/hooks/space-types/useSpaceTypes';
import { applyThicknessEntry, getDraftWalls } from '@/lib/rooms/draftWalls';
import { convertRectangleInput } from '@/lib/rooms/rectangle';
import { parseDraftOverrides } from '@/lib/rooms/roomDraft';
import { roomLabelSchema, type ShapeKind } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

interface MainPanelProps {
  editor: RoomEditor;
  navigation: EditorNavigation;
  focus: RectangleFocus;
  commands: EditorCommands;
  onPickSpaceType: () => void;
}

export function MainPanel({
  editor,
  navigation,
  focus,
  commands,
  onPickSpaceType,
}: MainPanelProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const { locale, formatOverrides } = useFormatter();
  const { getSpaceTypeName } = useSpaceTypes();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { draft, project, isNewRoom, isSubmitted, updateDraft } = editor;
  const wallCount = getDraftWalls(draft).filter(({ type }) => type !== 'none').length;
  const overrides = parseDraftOverrides(draft, locale);
  const overridesText = overrides ? formatOverrides(overrides, project) : t('pricing.invalid');
  const isBlankRoom = isNewRoom && !editor.hasUnsavedChanges;

  // `autoFocus` covers the first room. "Save and add another" keeps the fields mounted.
  const focusBlankRoom = useEffectEvent(() => {
    if (isBlankRoom) focus.focusLength();
  });
  useEffect(() => focusBlankRoom(), [draft.id]);

  function changeInputUnit(inputUnit: Unit) {
    updateDraft({
      ...convertRectangleInput(draft, inputUnit, locale),
      // A thickness that was refused in inches can be valid in millimetres.
      ...applyThicknessEntry({ ...draft, inputUnit }, draft.invalidThickness, locale),
    });
  }

  function changeShapeKind(shapeKind: ShapeKind) {
    if (shapeKind === draft.shapeKind) return;
    if (shapeKind === 'polygon' && !draft.polygon) navigation.openDrawing();
    else updateDraft({ shapeKind, invalidThickness: null });
  }

  return (
    <>
      <SegmentedControl
        label={t('shape.label')}
        options={[
          { value: 'rect', label: t('shape.rect'), icon: RectangleHorizontal },
          { value: 'polygon', label: t('shape.polygon'), icon: PenTool },
        ]}
        value={draft.shapeKind}
        onChange={changeShapeKind}
      />
      {draft.shapeKind === 'rect' ? (
        <RectangleFields
          input={draft}
          focus={focus}
          onChange={updateDraft}
          isSubmitted={isSubmitted}
          autoFocus={isBlankRoom}
        />
      ) : (
        <Button
          label={t('editDrawing')}
          icon={PenTool}
          variant="tinted"
          onPress={navigation.openDrawing}
        />
      )}
      <UnitControl
        label={t('common:units.inputLabel')}
        kind="input"
        unit={draft.inputUnit}
        onChange={changeInputUnit}
      />
      <FieldRow>
        <NameField
          label={t('label')}
          schema={roomLabelSchema}
          value={draft.label}
          onChangeText={(label) => updateDraft({ label, isLabelTyped: label !== '' })}
          selectTextOnFocus={!draft.isLabelTyped}
          isSubmitted={isSubmitted}
        />
        <SelectField
          label={t('spaceType')}
          value={getSpaceTypeName(draft.spaceTypeId) ?? t('noSpaceType')}
          onPress={onPickSpaceType}
        />
      </FieldRow>
      {overrides && overridesText !== '' && (
        <View className="-my-1 items-end">
          <Tag label={overridesText} tint="waste" />
        </View>
      )}
      <ListGroup>
        <ListRow
          icon={BrickWall}
          label={t('walls.title')}
          value={
            draft.invalidThickness ? t('pricing.invalid') : t('walls.count', { count: wallCount })
          }
          hasChevron
          onPress={() => navigation.openPanel('walls')}
        />
        <ListRow
          icon={Percent}
          label={t('pricing.title')}
          value={overridesText || t('pricing.inherited')}
          hasChevron
          onPress={() => navigation.openPanel('pricing')}
        />
      </ListGroup>
      {isNewRoom && !isKeyboardVisible && (
        <Button
          label={t('saveAndAdd')}
          icon={Plus}
          variant="secondary"
          onPress={commands.saveAndAddAnother}
        />
      )}
      {!isNewRoom && (
        <Button
          label={t('delete')}
          icon={Trash}
          variant="danger"
          onPress={commands.deleteAndClose}
        />
      )}
    </>
  );
}
