import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useCanvasGestures } from '@/hooks/drawing/useCanvasGestures';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { resizeCanvas } from '@/lib/drawing/editorView';

import { CanvasScene } from './CanvasScene';

/** The touch surface. The scene is a child, so that a drag does not re-attach the gestures. */
export function DrawingCanvas({ editor }: { editor: DrawingEditor }) {
  const { t } = useTranslation('drawing');
  const gesture = useCanvasGestures(editor);
  const vertexCount = useStore(editor.store, (state) => state.history.present.vertices.length);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width === 0 || layout.height === 0) return;
    editor.dispatch((state) =>
      resizeCanvas(state, { widthPx: layout.width, heightPx: layout.height }),
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        tabIndex={-1}
        role="img"
        aria-label={
          vertexCount === 0 ? t('canvas.empty') : t('canvas.description', { count: vertexCount })
        }
        testID="drawing-canvas"
        collapsable={false}
        className="flex-1 overflow-hidden bg-surface"
        onLayout={handleLayout}
      >
        <CanvasScene editor={editor} />
      </View>
    </GestureDetector>
  );
}
