import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { ThemeRoot } from '@/components/shared/ThemeRoot';
import { Button } from '@/components/ui/Button';
import { i18n } from '@/locales/i18n';

/** Replaces the root layout, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ThemeRoot>
      <StatusMessage
        icon={TriangleAlert}
        isError
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
      >
        <Button label={i18n.t('actions.tryAgain')} onPress={retry} />
      </StatusMessage>
    </ThemeRoot>
  );
}
