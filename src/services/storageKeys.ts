export const SETTINGS_KEY = 'settings';
export const QUICK_CALC_KEY = 'quickCalc';

export const getProjectKey = (projectId: string) => `project:${projectId}`;
export const getRoomKey = (projectId: string, roomId: string) => `room:${projectId}:${roomId}`;
export const getDraftKey = (projectId: string, roomId: string) => `draft:${projectId}:${roomId}`;
export const getSpaceTypeKey = (spaceTypeId: string) => `spaceType:${spaceTypeId}`;

/** The id of the record itself, which is the last segment of its key. */
export const getRecordId = (key: string) => key.slice(key.lastIndexOf(':') + 1);

export interface KeyIndex {
  projectKeys: string[];
  roomKeysByProjectId: Map<string, string[]>;
  draftKeys: string[];
  spaceTypeKeys: string[];
  /** Rooms and drafts whose project key is absent. */
  orphanKeys: string[];
}

export function createKeyIndex(keys: readonly string[]): KeyIndex {
  const projectKeys = keys.filter((key) => key.startsWith('project:'));
  const index: KeyIndex = {
    projectKeys,
    roomKeysByProjectId: new Map(projectKeys.map((key) => [getRecordId(key), []])),
    draftKeys: [],
    spaceTypeKeys: [],
    orphanKeys: [],
  };
  for (const key of keys) {
    const [recordType, projectId = ''] = key.split(':', 2);
    if (recordType === 'spaceType') index.spaceTypeKeys.push(key);
    if (recordType !== 'room' && recordType !== 'draft') continue;

    const roomKeys = index.roomKeysByProjectId.get(projectId);
    if (!roomKeys) index.orphanKeys.push(key);
    else if (recordType === 'room') roomKeys.push(key);
    else index.draftKeys.push(key);
  }
  return index;
}
