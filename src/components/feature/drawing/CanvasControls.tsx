import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { redoEdit, selectNextVertex, undoEdit } from '@/lib/drawing/editorCommands';
import { fitView, zoomView } from '@/lib/drawing/editorView';
import { getSideCount } from '@/lib/drawing/edits';
import { startLengthEntry } from '@/lib/drawing/lengthEntry';

import { SnapToggle } from './SnapToggle';
import { VertexControls } from './VertexControls';

const ZOOM_FACTOR = 1.5;

/** The buttons over the bottom of the canvas. Each group is positioned alone, so the gaps take touches. */
export function CanvasControls({ editor }: { editor: DrawingEditor }) {
  const { t } = useTranslation(['drawing', 'common']);
  const { store, dispatch } = editor;
  const { past, present, future } = useStore(store, (state) => state.history);
  const vertexIndex = useStore(store, (state) => state.selectedVertexIndex);
  const zoomBy = (factor: number) => dispatch((state) => zoomView(state, factor));

  return (
    <>
      {vertexIndex !== null && (
        <VertexControls
          editor={editor}
          vertexIndex={vertexIndex}
          vertexCount={present.vertices.length}
        />
      )}
      {vertexIndex === null && getSideCount(present) > 0 && (
        <View className="absolute bottom-16 left-4 flex-row gap-2">
          <Chip
            label={t('controls.lengths')}
            accessibleLabel={t('controls.typeLengths')}
            variant="accent"
            icon={Ruler}
            onPress={() => dispatch(startLengthEntry)}
          />
          <IconButton
            icon={Move}
            label={t('controls.selectCorner')}
            variant="outlined"
            onPress={() => dispatch(selectNextVertex)}
          />
        </View>
      )}
      {vertexIndex === null && (
        <View className="absolute bottom-16 right-4 flex-row gap-2">
          <IconButton
            icon={Minus}
            label={t('controls.zoomOut')}
            variant="outlined"
            onPress={() => zoomBy(1 / ZOOM_FACTOR)}
          />
          <IconButton
            icon={Plus}
            label={t('controls.zoomIn')}
            variant="outlined"
            onPress={() => zoomBy(ZOOM_FACTOR)}
          />
        </View>
      )}
      <View className="absolute bottom-3 left-4 flex-row gap-2">
        <IconButton
          icon={Undo2}
          label={t('common:actions.undo')}
          variant="outlined"
          isDisabled={past.length === 0}
          onPress={() => dispatch(undoEdit)}
        />
        <IconButton
          icon={Redo2}
          label={t('controls.redo')}
          variant="outlined"
          isDisabled={future.length === 0}
          onPress={() => dispatch(redoEdit)}
        />
      </View>
      <View className="absolute bottom-3 right-4 flex-row gap-2">
        <SnapToggle editor={editor} />
        <IconButton
          icon={Maximize}
          label={t('controls.fit')}
          variant="outlined"
          onPress={() => dispatch(fitView)}
        />
      </View>
    </>
  );
}
