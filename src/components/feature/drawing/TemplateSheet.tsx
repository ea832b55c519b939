import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { TEMPLATE_NAMES, type TemplateName } from '@/lib/drawing/templates';

import { TemplateTile } from './TemplateTile';

interface TemplateSheetProps {
  onSelect: (name: TemplateName) => void;
  onClose: () => void;
}

export function TemplateSheet({ onSelect, onClose }: TemplateSheetProps) {
  const { t } = useTranslation('drawing');
  return (
    <Sheet title={t('templates.title')} subtitle={t('templates.subtitle')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-2">
        {TEMPLATE_NAMES.map((name) => (
          <View key={name} className="grow basis-[30%]">
            <TemplateTile name={name} size="large" onSelect={onSelect} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
