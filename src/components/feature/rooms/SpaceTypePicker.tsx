import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SpaceTypeFormSheet } from '@/components/feature/space-types/SpaceTypeFormSheet';
import { SpaceTypeRow } from '@/components/feature/space-types/SpaceTypeRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSpaceTypes } from '@/hooks/space-types/useSpaceTypes';
import { groupSpaceTypes } from '@/lib/settings/spaceTypes';
import type { SpaceType } from '@/types/spaceType.types';
import type { Unit } from '@/types/value.types';

interface SpaceTypePickerProps {
  spaceTypeId: string | null;
  /** The initial price unit of a new type. */
  priceUnit: Unit;
  onSelect: (spaceType: SpaceType | null) => void;
  onClose: () => void;
}

export function SpaceTypePicker({
  spaceTypeId,
  priceUnit,
  onSelect,
  onClose,
}: SpaceTypePickerProps) {
  const { t } = useTranslation(['rooms', 'spaceTypes']);
  const { spaceTypes, getSpaceTypeName } = useSpaceTypes();
  const [isCreating, setIsCreating] = useState(false);
  const { customTypes, builtInTypes } = groupSpaceTypes(spaceTypes.values());

  function selectSpaceType(spaceType: SpaceType | null) {
    onSelect(spaceType);
    onClose();
  }

  if (isCreating) {
    return (
      <SpaceTypeFormSheet
        spaceType={null}
        priceUnit={priceUnit}
        onSaved={selectSpaceType}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('spaceType')}
      onClose={onClose}
      footer={
        <Button
          label={t('spaceTypes:newType')}
          icon={Plus}
          variant="tinted"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <ListGroup>
        <ListRow
          icon={Ban}
          label={t('noSpaceType')}
          isSelected={getSpaceTypeName(spaceTypeId) === undefined}
          onPress={() => selectSpaceType(null)}
        />
        {[...customTypes, ...builtInTypes].map((spaceType) => (
          <SpaceTypeRow
            key={spaceType.id}
            spaceType={spaceType}
            isSelected={spaceType.id === spaceTypeId}
            onPress={() => selectSpaceType(spaceType)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
