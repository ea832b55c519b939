import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useFormatter } from '@/hooks/app/useAppContext';
import { applySpaceType } from '@/lib/rooms/roomDraft';
import type { ProjectContents } from '@/types/project.types';
import type { Room } from '@/types/room.types';
import type { SpaceType } from '@/types/spaceType.types';

import type { EditorNavigation, EditorPanel } from './useEditorNavigation';
import { useRoomActions } from './useRoomActions';
import type { RoomEditor } from './useRoomDraft';

export type EditorCommands = ReturnType<typeof useEditorCommands>;

/** The panel that shows what keeps the room from being saved. */
function findInvalidPanel({ draft, shape, room }: RoomEditor): EditorPanel {
  if (!shape || room) return 'main';
  return draft.invalidThickness ? 'walls' : 'pricing';
}

export function useEditorCommands(
  contents: ProjectContents,
  editor: RoomEditor,
  navigation: EditorNavigation,
) {
  const { t } = useTranslation('projects');
  const { locale } = useFormatter();
  const [addedLabel, setAddedLabel] = useState<string | null>(null);
  const { deleteRoom } = useRoomActions(contents);
  const isUntouchedNextRoom = addedLabel !== null && !editor.hasUnsavedChanges;
  const addedNotice = isUntouchedNextRoom ? t('added', { name: addedLabel }) : undefined;
  useAnnouncement(addedNotice);

  function showInvalidPanel() {
    const panel = findInvalidPanel(editor);
    if (panel !== navigation.panel) navigation.openPanel(panel);
  }

  function startNextRoom(savedRoom: Room) {
    setAddedLabel(savedRoom.label);
    editor.startNextRoom(savedRoom);
  }

  return {
    /** Confirms the room before this one, until the user starts on this one. */
    addedNotice,

    saveAndClose: async () => {
      if (isUntouchedNextRoom) navigation.closeEditor();
      else await editor.submitDraft(navigation.closeEditor, showInvalidPanel);
    },
    saveAndAddAnother: () => editor.submitDraft(startNextRoom, showInvalidPanel),

    deleteAndClose: async () => {
      const room = contents.rooms.find(({ id }) => id === editor.draft.id);
      if (room && (await deleteRoom(room))) navigation.closeEditor();
    },

    selectSpaceType: (spaceType: SpaceType | null) =>
      editor.updateDraft(applySpaceType(editor.draft, spaceType, contents, locale)),
  };
}
