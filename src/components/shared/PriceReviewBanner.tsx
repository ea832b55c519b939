import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { PriceResolution } from '@/lib/projects/priceReview';
import type { Unit } from '@/types/value.types';

interface PriceReviewBannerProps {
  /** The unit that a price was entered for. Null when no price needs review. */
  priceUnit: Unit | null;
  displayUnit: Unit;
  /** Without it, the banner says that the choice comes after saving. */
  onResolve?: (resolution: PriceResolution) => unknown;
}

export function PriceReviewBanner({ priceUnit, displayUnit, onResolve }: PriceReviewBannerProps) {
  const { t } = useTranslation();
  if (priceUnit === null) return null;
  return (
    <Banner
      tint="waste"
      icon={TriangleAlert}
      title={t('priceReview.title', { unit: t(`units.area.${displayUnit}`) })}
      message={t(onResolve ? 'priceReview.message' : 'priceReview.deferredMessage', {
        unit: t(`units.area.${priceUnit}`),
      })}
      actions={
        onResolve && [
          { label: t('priceReview.convert'), onPress: () => onResolve('convert') },
          { label: t('priceReview.keep'), onPress: () => onResolve('keep') },
        ]
      }
    />
  );
}
