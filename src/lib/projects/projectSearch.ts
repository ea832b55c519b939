import { normalizeSearchText } from '@/lib/searchText';
import type { Project } from '@/types/project.types';
import type { Room } from '@/types/room.types';

export interface ProjectMatch {
  project: Project;
  /** The first matching room, when the project's own name does not match. */
  roomLabel?: string;
}

/** One line per room, so that a keystroke costs one substring search per project. */
const searchTextByRooms = new WeakMap<readonly Room[], string>();

function findRoomLabel(rooms: readonly Room[], normalizedQuery: string): string | undefined {
  const searchText =
    searchTextByRooms.get(rooms) ?? rooms.map((room) => normalizeSearchText(room.label)).join('\n');
  searchTextByRooms.set(rooms, searchText);
  const matchIndex = searchText.indexOf(normalizedQuery);
  if (matchIndex < 0) return undefined;
  return rooms[searchText.slice(0, matchIndex).split('\n').length - 1]?.label;
}

/** Matches project names and room labels, ignoring case and accents. Keeps the order. */
export function searchProjects(
  projects: readonly Project[],
  getRooms: (projectId: string) => readonly Room[],
  query: string,
): ProjectMatch[] {
  const normalizedQuery = normalizeSearchText(query);
  return projects.flatMap((project) => {
    if (normalizedQuery === '' || normalizeSearchText(project.name).includes(normalizedQuery))
      return [{ project }];
    const roomLabel = findRoomLabel(getRooms(project.id), normalizedQuery);
    return roomLabel === undefined ? [] : [{ project, roomLabel }];
  });
}
