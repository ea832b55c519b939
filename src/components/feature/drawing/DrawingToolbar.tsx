import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import {
  addVertex,
  canAddVertex,
  deleteSelectedVertex,
  flipOutline,
  rotateOutline,
} from '@/lib/drawing/editorCommands';
import type { EditorState } from '@/lib/drawing/editorState';
import { getSideCount } from '@/lib/drawing/edits';
import { RECTANGLE_VERTEX_COUNT, TEMPLATE_NAMES, type TemplateName } from '@/lib/drawing/templates';
import { getSideLetter } from '@/lib/format/sideLetter';

import { TemplateTile } from './TemplateTile';
import { ToolTile } from './ToolTile';

const ICON_SIZE_PX = 24;

interface DrawingToolbarProps {
  editor: DrawingEditor;
  onSelectTemplate: (name: TemplateName) => void;
  onOpenTemplates: () => void;
}

/** Returns the template that an untouched drawing resembles, or null once editing has begun. */
function getStartingTemplate({ history, selectedVertexIndex }: EditorState): TemplateName | null {
  const vertexCount = history.present.vertices.length;
  if (vertexCount === 0) return 'blank';
  const isUntouched = history.past.length === 0 && selectedVertexIndex === null;
  return isUntouched && vertexCount === RECTANGLE_VERTEX_COUNT ? 'rectangle' : null;
}

function getHintKey(state: EditorState) {
  const { vertices, isClosed } = state.history.present;
  if (vertices.length === 0) return 'blank';
  if (!canAddVertex(state)) return 'full';
  if (!isClosed) return 'open';
  return state.selectedVertexIndex === null ? 'closed' : 'selected';
}

function EditTools({
  editor: { store, dispatch },
  onOpenTemplates,
}: Omit<DrawingToolbarProps, 'onSelectTemplate'>) {
  const { t } = useTranslation('drawing');
  const canAdd = useStore(store, canAddVertex);
  const hasSelection = useStore(store, (state) => state.selectedVertexIndex !== null);
  const hasSides = useStore(store, (state) => getSideCount(state.history.present) > 0);
  return (
    <>
      <ToolTile label={t('tools.shapes')} onPress={onOpenTemplates}>
        <Icon icon={Shapes} sizePx={ICON_SIZE_PX} />
      </ToolTile>
      <ToolTile
        label={t('tools.add')}
        accessibleLabel={t('tools.addCorner')}
        isDisabled={!canAdd}
        onPress={() => dispatch(addVertex)}
      >
        <Icon icon={CirclePlus} sizePx={ICON_SIZE_PX} />
      </ToolTile>
      <ToolTile
        label={t('tools.delete')}
        accessibleLabel={t('tools.deleteCorner')}
        isDisabled={!hasSelection}
        onPress={() => dispatch(deleteSelectedVertex)}
      >
        <Icon icon={Trash} sizePx={ICON_SIZE_PX} />
      </ToolTile>
      <ToolTile
        label={t('tools.rotate')}
        isDisabled={!hasSides}
        onPress={() => dispatch(rotateOutline)}
      >
        <Icon icon={RotateCw} sizePx={ICON_SIZE_PX} />
      </ToolTile>
      <ToolTile
        label={t('tools.flip')}
        isDisabled={!hasSides}
        onPress={() => dispatch(flipOutline)}
      >
        <Icon icon={FlipHorizontal2} sizePx={ICON_SIZE_PX} />
      </ToolTile>
    </>
  );
}

/** Offers the other templates until the first edit, and the editing tools after it. */
export function DrawingToolbar({ editor, onSelectTemplate, onOpenTemplates }: DrawingToolbarProps) {
  const { t } = useTranslation('drawing');
  const isNarrowScreen = useIsNarrowScreen();
  const startingTemplate = useStore(editor.store, getStartingTemplate);
  const hintKey = useStore(editor.store, getHintKey);
  const vertexIndex = useStore(editor.store, (state) => state.selectedVertexIndex);
  return (
    <View className="gap-2.5 border-t border-border pt-3">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName={isNarrowScreen ? 'grow gap-1 px-4' : 'grow gap-2 px-4'}
      >
        {startingTemplate ? (
          TEMPLATE_NAMES.filter((name) => name !== startingTemplate).map((name) => (
            <TemplateTile key={name} name={name} size="small" onSelect={onSelectTemplate} />
          ))
        ) : (
          <EditTools editor={editor} onOpenTemplates={onOpenTemplates} />
        )}
      </ScrollView>
      <AppText variant="note" tone="muted" className="px-1 text-center">
        {t(`hints.${hintKey}`, { side: getSideLetter(vertexIndex ?? 0) })}
      </AppText>
    </View>
  );
}
