import { createUniqueName } from '@/lib/projects/names';
import { i18n } from '@/locales/i18n';
import { MAX_ROOM_LABEL_LENGTH, type Room } from '@/types/room.types';

const collectLabels = (rooms: readonly Room[]) => new Set(rooms.map(({ label }) => label));

export function createUniqueRoomLabel(label: string, otherRooms: readonly Room[]): string {
  return createUniqueName(label, collectLabels(otherRooms), MAX_ROOM_LABEL_LENGTH);
}

/** Returns "Room N" for the position after `otherRooms`, or the next number that is free. */
export function createNumberedRoomLabel(otherRooms: readonly Room[]): string {
  for (let number = otherRooms.length + 1; ; number += 1) {
    const label = i18n.t('numberedLabel', { ns: 'rooms', number });
    if (!otherRooms.some((room) => room.label === label)) return label;
  }
}
