import type { LucideIcon } from 'lucide-react-native';
import Bath from 'lucide-react-native/icons/bath';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Car from 'lucide-react-native/icons/car';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Sofa from 'lucide-react-native/icons/sofa';
import Tag from 'lucide-react-native/icons/tag';
import Utensils from 'lucide-react-native/icons/utensils';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useSettings } from '@/hooks/settings/useSettings';
import { padToMinorUnits } from '@/lib/currency/currency';
import { BUILT_IN_SPACE_TYPES, type BuiltInSpaceTypeKey } from '@/lib/settings/builtInSpaceTypes';
import type { SpaceType } from '@/types/spaceType.types';

const BUILT_IN_ICONS: Record<BuiltInSpaceTypeKey, LucideIcon> = {
  living: Sofa,
  kitchen: CookingPot,
  bedroom: BedDouble,
  bathroom: Bath,
  dining: Utensils,
  hallway: DoorOpen,
  office: Briefcase,
  garage: Car,
  wall: PaintRoller,
  ceiling: LampCeiling,
};

export function SpaceTypeRow({
  spaceType,
  ...rowProps
}: { spaceType: SpaceType } & Omit<ListRowProps, 'label'>) {
  const { t } = useTranslation('spaceTypes');
  const { formatNumber, formatPercent, getAreaUnit } = useFormatter();
  const { defaultCurrency } = useSettings().settings;
  const { id, name, defaultBufferPct, defaultPrice, defaultPriceUnit } = spaceType;
  const builtInKey = BUILT_IN_SPACE_TYPES.find((builtIn) => builtIn.id === id)?.key;

  const defaults: string[] = [];
  if (defaultBufferPct !== null)
    defaults.push(t('defaultBuffer', { buffer: formatPercent(defaultBufferPct) }));
  if (defaultPrice !== null && defaultPriceUnit !== null) {
    // No currency symbol: the price is used in the currency of whichever project takes it.
    const price = formatNumber(padToMinorUnits(defaultPrice, defaultCurrency));
    defaults.push(t('defaultPrice', { price, unit: getAreaUnit(defaultPriceUnit) }));
  }

  return (
    <ListRow
      icon={builtInKey ? BUILT_IN_ICONS[builtInKey] : Tag}
      label={name}
      description={defaults.join(' · ')}
      {...rowProps}
    />
  );
}
