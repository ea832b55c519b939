import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { Button } from '@/components/ui/Button';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { useLengthActions } from '@/hooks/drawing/useLengthActions';
import { validatePolygon } from '@/lib/geometry/validation';
import type { Drawing } from '@/types/drawing.types';

interface DrawingHeaderProps {
  editor: DrawingEditor;
  roomLabel: string;
  onDone: (drawing: Drawing) => void;
  onClose: () => void;
}

export function DrawingHeader({ editor, roomLabel, onDone, onClose }: DrawingHeaderProps) {
  const { t } = useTranslation(['drawing', 'common']);
  const vertices = useStore(editor.store, (state) => state.history.present.vertices);
  const { applyTypedLength } = useLengthActions(editor);

  function finishDrawing() {
    applyTypedLength(() => onDone({ ...editor.store.getState().history.present, isClosed: true }));
  }

  return (
    <ScreenHeader
      title={t('title')}
      subtitle={roomLabel || undefined}
      exit="close"
      onExit={onClose}
    >
      <Button
        label={t('common:actions.done')}
        size="small"
        className="px-4"
        isDisabled={validatePolygon(vertices) !== null}
        onPress={finishDrawing}
      />
    </ScreenHeader>
  );
}
