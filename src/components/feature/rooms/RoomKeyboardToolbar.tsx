import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { RectangleFractionBar } from '@/components/shared/fields/RectangleFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { RectangleFocus } from '@/hooks/forms/useRectangleFocus';
import type { RoomEditor } from '@/hooks/rooms/useRoomDraft';
import { getEffectiveBuffer } from '@/lib/estimate/estimate';

interface RoomKeyboardToolbarProps {
  editor: RoomEditor;
  focus: RectangleFocus;
  /** Without it, the last button only hides the keyboard. */
  onSaveAndAdd?: () => Promise<void>;
}

/** Replaces the summary while the keyboard is up. */
export function RoomKeyboardToolbar({ editor, focus, onSaveAndAdd }: RoomKeyboardToolbarProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const { formatArea, formatMoney, formatPercent } = useFormatter();
  const { draft, project, room, figures, updateDraft } = editor;

  function getAction() {
    if (focus.focusNextInput)
      return { label: t('common:actions.next'), onPress: focus.focusNextInput };
    if (onSaveAndAdd) return { label: t('saveAndAdd'), onPress: onSaveAndAdd };
    return { label: t('common:actions.done'), onPress: () => Keyboard.dismiss() };
  }

  function formatCaption() {
    if (!room || !figures) return t('summary.cost');
    return t('summary.compact', {
      area: formatArea(figures.basisArea, project.displayUnit),
      buffer: formatPercent(getEffectiveBuffer(project, room)),
    });
  }

  function formatHeadline() {
    if (!figures) return t('common:noValue');
    return figures.hasCost
      ? formatMoney(figures.cost, project.currency)
      : formatArea(figures.quantity, project.displayUnit);
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <View accessible className="flex-1">
          <AppText variant="title" testID="room-cost">
            {formatHeadline()}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatCaption()}
          </AppText>
        </View>
        <Button {...getAction()} size="small" className="min-w-28 max-w-[58%]" />
      </View>
      <RectangleFractionBar input={draft} focus={focus} onChange={updateDraft} />
    </>
  );
}
