import { useTranslation } from 'react-i18next';

import { WasteBreakdown } from '@/components/shared/totals/WasteBreakdown';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useBufferPreview } from '@/hooks/projects/useBufferPreview';
import type { ProjectDetails } from '@/hooks/projects/useProject';
import { useProjectForm } from '@/hooks/projects/useProjectForm';
import { createNumberInput, parseNumberOrZero } from '@/lib/input/numberInput';
import type { ProjectFields } from '@/types/project.types';

import { BufferComparison } from './BufferComparison';
import { BufferOverrideList } from './BufferOverrideList';
import { BufferStepper } from './BufferStepper';
import { PriceGroupList } from './PriceGroupList';

export interface PricingSheetProps {
  details: ProjectDetails;
  /** The sheet closes when this resolves to true. */
  onSave: (fields: ProjectFields) => Promise<boolean>;
  onClose: () => void;
}

export function BufferSheet({ details, onSave, onClose }: PricingSheetProps) {
  const { t } = useTranslation(['projects', 'common']);
  const { locale } = useFormatter();
  const { project } = details;
  const { values, updateValues, isDirty, submitForm } = useProjectForm(project);
  const bufferPct = parseNumberOrZero(values.buffer, 'buffer', locale);
  const { figures, priceGroups, presets } = useBufferPreview(details, bufferPct);

  return (
    <Sheet
      title={t('buffer.title')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:actions.apply')} onPress={() => submitForm(onSave, onClose)} />
      }
    >
      <BufferStepper value={values.buffer} onChange={(buffer) => updateValues({ buffer })} />
      <WasteBreakdown pricing={project} figures={figures} />
      {priceGroups.length > 1 && <PriceGroupList pricing={project} groups={priceGroups} />}
      <BufferComparison
        pricing={project}
        presets={presets}
        selectedPct={bufferPct}
        onSelect={(pct) => updateValues({ buffer: createNumberInput(pct, locale) })}
      />
      <BufferOverrideList contents={details} bufferPct={bufferPct ?? project.bufferPct} />
    </Sheet>
  );
}
