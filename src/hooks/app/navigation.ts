import { router } from 'expo-router';

export function openProjectList() {
  router.dismissTo('/');
}

/** A screen opened from a link can be the only one in the stack. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const NEW_ROOM_ID = 'new';

export const getProjectPath = (projectId: string) => `/projects/${projectId}`;
export const getSharePath = (projectId: string) => `/projects/${projectId}/share`;
export const getRoomPath = (projectId: string, roomId: string) =>
  `/projects/${projectId}/rooms/${roomId}`;
