import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { UNITS, type Unit } from '@/types/value.types';

interface UnitControlProps {
  label: string;
  /** `input` names lengths ("ft + in"), and `area` names square units ("sq ft"). */
  kind: 'input' | 'area';
  unit: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitControl({ label, kind, unit, onChange }: UnitControlProps) {
  const { t } = useTranslation();
  const options = UNITS.map((value) => ({ value, label: t(`units.${kind}.${value}`) }));
  return <SegmentedControl label={label} options={options} value={unit} onChange={onChange} />;
}
