import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DisplayUnitChip, DisplayUnitSheet } from '@/components/shared/DisplayUnitPicker';
import { HideKeyboardButton } from '@/components/shared/HideKeyboardButton';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { Button } from '@/components/ui/Button';
import { useIsKeyboardVisible } from '@/hooks/app/useDevice';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import { useRectangleFocus } from '@/hooks/forms/useRectangleFocus';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import type { EditorNavigation } from '@/hooks/rooms/useEditorNavigation';
import { useEditorCommands } from '@/hooks/rooms/useEditorCommands';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import type { ProjectContents } from '@/types/project.types';

import { EditorPlan } from './EditorPlan';
import { MainPanel } from './MainPanel';
import { PricingPanel } from './PricingPanel';
import { RoomPriceReview } from './RoomPriceReview';
import { RoomKeyboardToolbar } from './RoomKeyboardToolbar';
import { RoomSummary } from './RoomSummary';
import { SpaceTypePicker } from './SpaceTypePicker';
import { WallsPanel } from './WallsPanel';

interface RoomFormProps {
  contents: ProjectContents;
  editor: RoomEditor;
  navigation: EditorNavigation;
}

export function RoomForm({ contents, editor, navigation }: RoomFormProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const { draft, project, isNewRoom } = editor;
  const { panel } = navigation;
  const { updateProject } = useProjectActions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const focus = useRectangleFocus(draft.inputUnit);
  const commands = useEditorCommands(contents, editor, navigation);
  const [sheet, setSheet] = useState<'unit' | 'spaceType' | null>(null);
  // Null selects all sides.
  const [wallSideIndex, setWallSideIndex] = useState(draft.invalidThickness?.sideIndex ?? null);
  const closeSheet = () => setSheet(null);

  const header = (
    <ScreenHeader
      title={isNewRoom ? draft.label || t('newTitle') : t('editTitle')}
      subtitle={commands.addedNotice ?? project.name}
      exit={panel === 'main' ? 'close' : 'back'}
      onExit={panel === 'main' ? undefined : () => navigation.openPanel('main')}
    >
      {isKeyboardVisible ? (
        <>
          <HideKeyboardButton />
          <Button
            label={t('common:actions.save')}
            accessibleLabel={t('save')}
            variant="tinted"
            size="small"
            onPress={commands.saveAndClose}
          />
        </>
      ) : (
        <DisplayUnitChip unit={project.displayUnit} onPress={() => setSheet('unit')} />
      )}
    </ScreenHeader>
  );
  const footer = isKeyboardVisible ? (
    <RoomKeyboardToolbar
      editor={editor}
      focus={focus}
      onSaveAndAdd={isNewRoom && panel === 'main' ? commands.saveAndAddAnother : undefined}
    />
  ) : (
    <RoomSummary editor={editor} onSave={commands.saveAndClose} />
  );
  const plan = panel !== 'pricing' && (
    <EditorPlan
      editor={editor}
      isWallsPanel={panel === 'walls'}
      activeSideIndex={panel === 'walls' ? wallSideIndex : focus.activeSideIndex}
    />
  );

  return (
    <>
      <Screen header={header} footer={footer} hasFooterBorder>
        <ScreenScroll key={panel} contentId={draft.id} fixedHeader={!isShortScreen && plan}>
          {isShortScreen && plan}
          <RoomPriceReview editor={editor} />
          {panel === 'main' && (
            <MainPanel
              editor={editor}
              navigation={navigation}
              focus={focus}
              commands={commands}
              onPickSpaceType={() => setSheet('spaceType')}
            />
          )}
          {panel === 'walls' && (
            <WallsPanel
              editor={editor}
              selectedSideIndex={wallSideIndex}
              onSelect={setWallSideIndex}
            />
          )}
          {panel === 'pricing' && <PricingPanel editor={editor} />}
        </ScreenScroll>
      </Screen>
      {sheet === 'unit' && (
        <DisplayUnitSheet
          unit={project.displayUnit}
          onSelect={(displayUnit) => updateProject(project.id, { displayUnit })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'spaceType' && (
        <SpaceTypePicker
          spaceTypeId={draft.spaceTypeId}
          priceUnit={project.displayUnit}
          onSelect={commands.selectSpaceType}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
