import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { calculateRoomEstimate } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import { createRoomDraft, parseDraftShape, parseRoomDraft } from '@/lib/rooms/roomDraft';
import { createNumberedRoomLabel } from '@/lib/rooms/roomLabel';
import { NEW_ROOM_ID } from '@/hooks/app/navigation';
import type { ProjectContents } from '@/types/project.types';
import { roomSchema, type Room } from '@/types/room.types';
import { roomDraftSchema, type RoomDraft } from '@/types/roomDraft.types';

import { useRoomActions } from './useRoomActions';

export interface InitialDraft {
  draft: RoomDraft;
  isNewRoom: boolean;
  /** The draft was stored before the app closed, so it holds unsaved changes from the start. */
  isRecovered: boolean;
}

export type RoomEditor = ReturnType<typeof useRoomDraft>;

function useNewDraftFactory() {
  const { createUuid, locale } = useServices().adapters;
  return ({ project, rooms }: ProjectContents) => {
    const inputUnit = rooms.at(-1)?.inputUnit ?? project.displayUnit;
    return createRoomDraft(
      { id: createUuid(), label: createNumberedRoomLabel(rooms), inputUnit },
      null,
      project,
      locale,
    );
  };
}

/** What the editor opens with. Null when `roomId` identifies neither a room nor a draft. */
export function useInitialDraft(contents: ProjectContents, roomId: string): InitialDraft | null {
  const { locale } = useServices().adapters;
  const { drafts, spaceTypes } = useStores();
  const createNewDraft = useNewDraftFactory();
  const [initialDraft] = useState(() => {
    if (roomId === NEW_ROOM_ID)
      return { draft: createNewDraft(contents), isNewRoom: true, isRecovered: false };
    const room = contents.rooms.find(({ id }) => id === roomId);
    const draft = drafts.state.getState().recoveredDrafts.find(({ id }) => id === roomId);
    if (draft) return { draft, isNewRoom: !room, isRecovered: true };
    if (!room) return null;
    const spaceType = spaceTypes.state.getState().spaceTypes.get(room.spaceTypeId ?? '') ?? null;
    return {
      draft: createRoomDraft(room, spaceType, contents.project, locale),
      isNewRoom: false,
      isRecovered: false,
    };
  });
  return initialDraft;
}

/** The room editor's form. Every change is also stored, so that it survives the app being killed. */
export function useRoomDraft(contents: ProjectContents, initial: InitialDraft) {
  const { t } = useTranslation('rooms');
  const { locale, playHaptic } = useServices().adapters;
  const { saveDraft, deleteDraft } = useStores().drafts;
  const { postToast } = useFeedback();
  const roomActions = useRoomActions(contents);
  const createNewDraft = useNewDraftFactory();
  const { project, rooms } = contents;
  const [initialRooms] = useState(rooms);

  const schema = useMemo(
    () =>
      roomDraftSchema.transform((draft): unknown => parseRoomDraft(draft, locale)).pipe(roomSchema),
    [locale],
  );
  const form = useSchemaForm(schema, initial.draft);
  const draft = form.values;
  const room = useMemo(() => parseRoomDraft(draft, locale), [draft, locale]);
  const hasUnsavedChanges = form.isDirty || (initial.isRecovered && draft.id === initial.draft.id);

  const hasStoredDraftRef = useRef(initial.isRecovered);
  useEffect(() => {
    if (!hasUnsavedChanges && !hasStoredDraftRef.current) return;
    hasStoredDraftRef.current = hasUnsavedChanges;
    const write = hasUnsavedChanges ? saveDraft(draft) : deleteDraft(draft);
    write.catch(() => postToast({ message: t('draftFailed') }));
  }, [deleteDraft, draft, hasUnsavedChanges, postToast, saveDraft, t]);

  // A draft that could not be deleted is offered again at the next start, which loses nothing.
  const discardDraft = () => deleteDraft(draft).catch(() => undefined);

  async function saveRoom(validRoom: Room) {
    // After a partly failed save, the stored room can differ from an unchanged form.
    if (!hasUnsavedChanges && rooms === initialRooms) return true;
    if (!(await roomActions.saveRoom(validRoom))) return false;
    await discardDraft();
    playHaptic('success');
    return true;
  }

  return {
    draft,
    project,
    isNewRoom: initial.isNewRoom,
    /** Null while a number is incomplete or invalid. */
    room,
    shape: room ?? parseDraftShape(draft, locale),
    figures: room && calculateFigures(project, calculateRoomEstimate(project, room)),
    hasUnsavedChanges,
    isSubmitted: form.isSubmitted,
    updateDraft: form.updateValues,
    discardDraft,
    /** Calls `onSaved` only when the draft is valid and the room was stored. */
    submitDraft: (onSaved: (savedRoom: Room) => void, onInvalid: () => void) =>
      form.submitForm(saveRoom, onSaved, onInvalid),
    startNextRoom: (savedRoom: Room) =>
      form.resetValues(createNewDraft({ project, rooms: [...rooms, savedRoom] })),
  };
}
