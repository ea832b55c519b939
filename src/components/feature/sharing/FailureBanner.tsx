import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFailureText } from '@/hooks/sharing/useFailureText';
import type { ApiFailure } from '@/types/share.types';

interface FailureBannerProps extends Pick<ComponentProps<typeof Banner>, 'actions'> {
  failure: ApiFailure;
}

export function FailureBanner({ failure, actions }: FailureBannerProps) {
  const describeFailure = useFailureText();
  return (
    <Banner
      {...describeFailure(failure)}
      tint="danger"
      icon={failure.kind === 'connection' ? WifiOff : CircleAlert}
      actions={actions}
    />
  );
}
