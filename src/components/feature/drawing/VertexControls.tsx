import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import {
  clearSelection,
  nudgeSelectedVertex,
  selectNextVertex,
} from '@/lib/drawing/editorCommands';
import { getSideLetter } from '@/lib/format/sideLetter';
import { wrapIndex } from '@/lib/geometry/cyclic';

const NUDGES = [
  { name: 'left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { name: 'up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { name: 'down', icon: ArrowDown, direction: { x: 0, y: 1 } },
  { name: 'right', icon: ArrowRight, direction: { x: 1, y: 0 } },
] as const;

interface VertexControlsProps {
  editor: DrawingEditor;
  vertexIndex: number;
  vertexCount: number;
}

/** The button equivalents of selecting and dragging a vertex. */
export function VertexControls({
  editor: { dispatch },
  vertexIndex,
  vertexCount,
}: VertexControlsProps) {
  const { t } = useTranslation('drawing');
  const vertexName = t('corner.name', {
    before: getSideLetter(wrapIndex(vertexIndex - 1, vertexCount)),
    after: getSideLetter(vertexIndex),
  });
  return (
    <View className="absolute inset-x-4 bottom-16 flex-row rounded-full border border-border bg-card">
      <Touchable
        label={t('corner.next', { name: vertexName })}
        className="shrink grow flex-row items-center pl-3.5"
        onPress={() => dispatch(selectNextVertex)}
      >
        <AppText variant="label" tone="accent" className="shrink font-title">
          {vertexName}
        </AppText>
        <Icon icon={ChevronRight} tone="accent" sizePx={16} />
      </Touchable>
      {NUDGES.map(({ name, icon, direction }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`corner.${name}`)}
          className="bg-transparent"
          onPress={() => dispatch((state) => nudgeSelectedVertex(state, direction))}
        />
      ))}
      <View className="grow items-end">
        <IconButton
          icon={X}
          label={t('corner.deselect')}
          variant="quiet"
          onPress={() => dispatch(clearSelection)}
        />
      </View>
    </View>
  );
}
