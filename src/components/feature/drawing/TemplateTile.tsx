import PenTool from 'lucide-react-native/icons/pen-tool';
import { useTranslation } from 'react-i18next';
import { Svg } from 'react-native-svg';

import { PlanShape } from '@/components/shared/plan/PlanShape';
import { Icon } from '@/components/ui/Icon';
import { createTemplateDrawing, type TemplateName } from '@/lib/drawing/templates';
import { fitViewport, type Size } from '@/lib/drawing/viewport';
import { calculateBounds } from '@/lib/geometry/outline';

import { ToolTile } from './ToolTile';

const PICTURE_SIZES = {
  small: { widthPx: 42, heightPx: 30 },
  large: { widthPx: 72, heightPx: 60 },
} satisfies Record<string, Size>;
const PICTURE_INSETS = { top: 2, right: 2, bottom: 2, left: 2 };

interface TemplateTileProps {
  name: TemplateName;
  size: keyof typeof PICTURE_SIZES;
  onSelect: (name: TemplateName) => void;
}

export function TemplateTile({ name, size, onSelect }: TemplateTileProps) {
  const { t } = useTranslation('drawing');
  const { vertices } = createTemplateDrawing(name, 'm');
  const pictureSize = PICTURE_SIZES[size];
  return (
    <ToolTile label={t(`templates.name.${name}`)} onPress={() => onSelect(name)}>
      {name === 'blank' ? (
        <Icon icon={PenTool} tone="accent" sizePx={26} />
      ) : (
        <Svg width={pictureSize.widthPx} height={pictureSize.heightPx}>
          <PlanShape
            vertices={vertices}
            viewport={fitViewport(calculateBounds(vertices), pictureSize, PICTURE_INSETS)}
          />
        </Svg>
      )}
    </ToolTile>
  );
}
