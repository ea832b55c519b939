import Magnet from 'lucide-react-native/icons/magnet';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { toggleSnap } from '@/lib/drawing/editorCommands';
import { getGridStep } from '@/lib/drawing/snapping';

export function SnapToggle({ editor }: { editor: DrawingEditor }) {
  const { t } = useTranslation('drawing');
  const { formatLength } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const unit = useStore(editor.store, (state) => state.unit);
  const isEnabled = useStore(editor.store, (state) => state.isSnapEnabled);
  const stepMm = useStore(editor.store, (state) => getGridStep(state.unit, state.viewport));
  const setting = isEnabled ? formatLength(stepMm, unit) : t('controls.snapOff');
  const label = t('controls.snap', { setting });
  const tone = isEnabled ? 'accent' : 'muted';
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isEnabled}
      className="flex-row items-center gap-1 rounded-full border border-border bg-card px-3.5"
      onPress={() => editor.dispatch(toggleSnap)}
    >
      <Icon icon={Magnet} tone={tone} sizePx={16} />
      <AppText variant="label" tone={tone} className="font-title">
        {isNarrowScreen ? setting : label}
      </AppText>
    </Touchable>
  );
}
