import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { UnreadableCard } from '@/components/shared/UnreadableCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import { useSettings } from '@/hooks/settings/useSettings';
import { useSpaceTypeActions } from '@/hooks/space-types/useSpaceTypeActions';
import { useSpaceTypes } from '@/hooks/space-types/useSpaceTypes';
import { groupSpaceTypes } from '@/lib/settings/spaceTypes';
import type { SpaceType } from '@/types/spaceType.types';

import { SpaceTypeFormSheet } from './SpaceTypeFormSheet';
import { SpaceTypeRow } from './SpaceTypeRow';

export function SpaceTypesScreen() {
  const { t } = useTranslation(['spaceTypes', 'common']);
  const { spaceTypes, unreadableSpaceTypes } = useSpaceTypes();
  const { roomCounts, deleteSpaceType, removeUnreadableSpaceType, reloadSpaceTypes } =
    useSpaceTypeActions();
  const { settings } = useSettings();
  const isNarrowScreen = useIsNarrowScreen();
  const [form, setForm] = useState<{ spaceType: SpaceType | null } | null>(null);
  const { customTypes, builtInTypes } = groupSpaceTypes(spaceTypes.values());
  const closeForm = () => setForm(null);
  const openNewType = () => setForm({ spaceType: null });
  const newTypeProps = {
    label: t('newType'),
    icon: Plus,
    variant: 'tinted',
    onPress: openNewType,
  } as const;

  function renderRow(spaceType: SpaceType) {
    const count = roomCounts.get(spaceType.id);
    const value = count === undefined ? undefined : t('common:roomCount', { count });
    return (
      <SpaceTypeRow
        key={spaceType.id}
        spaceType={spaceType}
        value={value}
        hasChevron
        onPress={() => setForm({ spaceType })}
      />
    );
  }

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={t('title')}>
            {isNarrowScreen ? (
              <IconButton {...newTypeProps} />
            ) : (
              <Button {...newTypeProps} size="small" />
            )}
          </ScreenHeader>
        }
      >
        <ScreenScroll className="gap-5">
          {unreadableSpaceTypes.map((record) => (
            <UnreadableCard
              key={record.id}
              title={t('unreadable')}
              record={record}
              onRetry={reloadSpaceTypes}
              onRemove={() => removeUnreadableSpaceType(record.id)}
            />
          ))}
          <ListGroup title={t('custom')}>
            {customTypes.map(renderRow)}
            {customTypes.length === 0 && (
              <ListRow
                icon={Tag}
                label={t('emptyTitle')}
                description={t('emptyMessage')}
                hasChevron
                onPress={openNewType}
              />
            )}
          </ListGroup>
          {builtInTypes.length > 0 && (
            <ListGroup title={t('builtInTitle')}>{builtInTypes.map(renderRow)}</ListGroup>
          )}
        </ScreenScroll>
      </Screen>
      {form && (
        <SpaceTypeFormSheet
          spaceType={form.spaceType}
          priceUnit={settings.defaultUnit}
          onSaved={closeForm}
          onDelete={async (spaceType) => {
            if (await deleteSpaceType(spaceType)) closeForm();
          }}
          onClose={closeForm}
        />
      )}
    </>
  );
}
