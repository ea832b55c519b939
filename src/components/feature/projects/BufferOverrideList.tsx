import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PagedItems } from '@/components/ui/PagedItems';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useRoomActions } from '@/hooks/rooms/useRoomActions';
import type { ProjectContents } from '@/types/project.types';
import type { DecimalString } from '@/types/value.types';

/** The rooms that have their own buffer, each with a return to the project's `bufferPct`. */
export function BufferOverrideList({
  contents,
  bufferPct,
}: {
  contents: ProjectContents;
  bufferPct: DecimalString;
}) {
  const { t } = useTranslation('projects');
  const { formatPercent } = useFormatter();
  const { saveRoom } = useRoomActions(contents);
  const overrides = useMemo(
    () =>
      contents.rooms.flatMap((room) =>
        room.bufferOverride === null ? [] : [{ room, pct: room.bufferOverride }],
      ),
    [contents.rooms],
  );
  if (overrides.length === 0) return null;

  return (
    <View className="gap-2">
      <PagedItems items={overrides}>
        {(visibleOverrides) =>
          visibleOverrides.map(({ room, pct }) => (
            <View
              key={room.id}
              className="flex-row items-center gap-2 rounded-card bg-wasteSurface p-1.5 pl-3.5"
            >
              <AppText variant="label" tone="wasteText" className="flex-1">
                {t('buffer.ownBuffer', { label: room.label, buffer: formatPercent(pct) })}
              </AppText>
              <Button
                label={t('buffer.useProject', { buffer: formatPercent(bufferPct) })}
                accessibleLabel={t('buffer.useProjectFor', { label: room.label })}
                variant="plain"
                size="small"
                onPress={() => saveRoom({ ...room, bufferOverride: null })}
              />
            </View>
          ))
        }
      </PagedItems>
    </View>
  );
}
