import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BufferField } from '@/components/shared/fields/BufferField';
import { NameField } from '@/components/shared/fields/NameField';
import { NumberField } from '@/components/shared/fields/NumberField';
import { UnitControl } from '@/components/shared/fields/UnitControl';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useSpaceTypeForm } from '@/hooks/space-types/useSpaceTypeForm';
import { EMPTY_NUMBER_INPUT } from '@/lib/input/numberInput';
import { spaceTypeNameSchema, type SpaceType } from '@/types/spaceType.types';
import type { Unit } from '@/types/value.types';

interface SpaceTypeFormSheetProps {
  /** Null adds a type. */
  spaceType: SpaceType | null;
  /** The initial price unit, for a type that has no price yet. */
  priceUnit: Unit;
  onSaved: (spaceType: SpaceType) => void;
  onDelete?: (spaceType: SpaceType) => Promise<void>;
  onClose: () => void;
}

export function SpaceTypeFormSheet({
  spaceType,
  priceUnit,
  onSaved,
  onDelete,
  onClose,
}: SpaceTypeFormSheetProps) {
  const { t } = useTranslation(['spaceTypes', 'common']);
  const { getAreaUnit } = useFormatter();
  const { values, updateValues, isDirty, isSubmitted, isNameTaken, saveSpaceType } =
    useSpaceTypeForm(spaceType, priceUnit);
  return (
    <Sheet
      title={t(spaceType ? 'editType' : 'newType')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t(spaceType ? 'saveType' : 'addType')}
          onPress={() => saveSpaceType(onSaved)}
        />
      }
    >
      <NameField
        label={t('common:fields.name')}
        schema={spaceTypeNameSchema}
        placeholder={t('namePlaceholder')}
        value={values.name}
        onChangeText={(name) => updateValues({ name })}
        error={isSubmitted && isNameTaken ? t('nameTaken') : undefined}
        isSubmitted={isSubmitted}
        autoFocus={!spaceType}
      />
      <View className="gap-2">
        <NumberField
          kind="price"
          label={t('priceLabel', { unit: getAreaUnit(values.priceUnit) })}
          placeholder={t('optional')}
          value={values.price}
          onChange={(price) => updateValues({ price })}
        />
        <UnitControl
          label={t('priceUnit')}
          kind="area"
          unit={values.priceUnit}
          onChange={(unit) => updateValues({ priceUnit: unit })}
        />
      </View>
      <View>
        <BufferField
          label={t('bufferLabel')}
          blankHint={t('noDefaultBuffer')}
          value={values.buffer}
          onChange={(buffer) => updateValues({ buffer })}
        />
        {values.buffer.text !== '' && (
          <Button
            label={t('clearBuffer')}
            variant="link"
            size="small"
            className="self-start px-0"
            onPress={() => updateValues({ buffer: EMPTY_NUMBER_INPUT })}
          />
        )}
      </View>
      <AppText variant="small" tone="muted">
        {t('formNote')}
      </AppText>
      {spaceType && onDelete && (
        <Button
          label={t('deleteType')}
          icon={Trash}
          variant="danger"
          onPress={() => void onDelete(spaceType)}
        />
      )}
    </Sheet>
  );
}
