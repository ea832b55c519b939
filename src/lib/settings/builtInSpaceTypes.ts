import { i18n } from '@/locales/i18n';
import type { SpaceType } from '@/types/spaceType.types';

/** Stored rooms refer to these ids, so they never change. */
export const BUILT_IN_SPACE_TYPES = [
  { key: 'living', id: '00000000-0000-4000-8000-000000000001' },
  { key: 'kitchen', id: '00000000-0000-4000-8000-000000000002' },
  { key: 'bedroom', id: '00000000-0000-4000-8000-000000000003' },
  { key: 'bathroom', id: '00000000-0000-4000-8000-000000000004' },
  { key: 'dining', id: '00000000-0000-4000-8000-000000000005' },
  { key: 'hallway', id: '00000000-0000-4000-8000-000000000006' },
  { key: 'office', id: '00000000-0000-4000-8000-000000000007' },
  { key: 'garage', id: '00000000-0000-4000-8000-000000000008' },
  { key: 'wall', id: '00000000-0000-4000-8000-000000000009' },
  { key: 'ceiling', id: '00000000-0000-4000-8000-000000000010' },
] as const;

export type BuiltInSpaceTypeKey = (typeof BUILT_IN_SPACE_TYPES)[number]['key'];

export function createBuiltInSpaceTypes(): SpaceType[] {
  return BUILT_IN_SPACE_TYPES.map(({ key, id }) => ({
    id,
    name: i18n.t(`builtIn.${key}`, { ns: 'spaceTypes' }),
    builtIn: true,
    defaultBufferPct: null,
    defaultPrice: null,
    defaultPriceUnit: null,
  }));
}
