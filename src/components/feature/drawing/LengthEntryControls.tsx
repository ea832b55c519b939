import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { useLengthActions } from '@/hooks/drawing/useLengthActions';
import { closeLengthEntry } from '@/lib/drawing/lengthEntry';

/** The button equivalents of tapping another side and of the back button, at the canvas corners. */
export function LengthEntryControls({
  editor,
  sideIndex,
}: {
  editor: DrawingEditor;
  sideIndex: number;
}) {
  const { t } = useTranslation('drawing');
  const { switchSide } = useLengthActions(editor);
  return (
    <>
      <IconButton
        icon={X}
        label={t('entry.close')}
        variant="outlined"
        className="absolute right-2 top-2"
        onPress={() => editor.dispatch(closeLengthEntry)}
      />
      <IconButton
        icon={ChevronLeft}
        label={t('entry.previous')}
        variant="outlined"
        className="absolute bottom-2 left-2"
        onPress={() => switchSide(sideIndex - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('entry.following')}
        variant="outlined"
        className="absolute bottom-2 right-2"
        onPress={() => switchSide(sideIndex + 1)}
      />
    </>
  );
}
