import type { Project } from '@/types/project.types';

type ShareStatus = 'notShared' | 'shared' | 'changed';

export function getShareStatus({ sharedAt, updatedAt }: Project): ShareStatus {
  if (sharedAt === null) return 'notShared';
  return updatedAt > sharedAt ? 'changed' : 'shared';
}
