import { useLocalSearchParams } from 'expo-router';

import { DrawingScreen } from '@/components/feature/drawing/DrawingScreen';
import { ProjectLoader } from '@/components/feature/projects/ProjectLoader';
import { NotFoundScreen } from '@/components/feature/shell/NotFoundScreen';
import { useEditorNavigation } from '@/hooks/rooms/useEditorNavigation';
import { useInitialDraft, useRoomDraft, type InitialDraft } from '@/hooks/rooms/useRoomDraft';
import type { ProjectContents } from '@/types/project.types';

import { RoomForm } from './RoomForm';

function RoomEditor({ contents, initial }: { contents: ProjectContents; initial: InitialDraft }) {
  const editor = useRoomDraft(contents, initial);
  const navigation = useEditorNavigation(editor);
  const { draft, updateDraft } = editor;
  if (!draft.activeDrawing)
    return <RoomForm contents={contents} editor={editor} navigation={navigation} />;
  return (
    <DrawingScreen
      initialDrawing={draft.activeDrawing}
      inputUnit={draft.inputUnit}
      displayUnit={contents.project.displayUnit}
      roomLabel={draft.label}
      onChange={(activeDrawing) => updateDraft({ activeDrawing })}
      onDone={navigation.finishDrawing}
      onClose={() => void navigation.cancelDrawing()}
    />
  );
}

function RoomLoader({ contents, roomId }: { contents: ProjectContents; roomId: string }) {
  const initial = useInitialDraft(contents, roomId);
  return initial ? (
    <RoomEditor contents={contents} initial={initial} />
  ) : (
    <NotFoundScreen subject="room" />
  );
}

export function RoomEditorScreen() {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return (
    <ProjectLoader>
      {(details) => <RoomLoader key={roomId} contents={details} roomId={roomId} />}
    </ProjectLoader>
  );
}
