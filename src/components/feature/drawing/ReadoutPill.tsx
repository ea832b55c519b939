import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { SHADOWS } from '@/theme/tokens';

interface ReadoutPillProps {
  title: string;
  detail?: string;
  isWarning?: boolean;
  /** Shown in place of `title`, which is then only spoken. */
  children?: ReactNode;
}

/** Floats at the top of the canvas, and lets touches through. */
export function ReadoutPill({ title, detail, isWarning = false, children }: ReadoutPillProps) {
  useAnnouncement(detail === undefined ? title : `${title}. ${detail}`);
  return (
    <View className="pointer-events-none absolute inset-x-3 top-3 items-center">
      <View
        accessible
        style={SHADOWS.raised}
        className={mergeClassNames(
          'min-h-10 max-w-full flex-row flex-wrap content-center items-center justify-center gap-x-2.5 rounded-totals border px-4 py-1',
          isWarning ? 'border-dangerSurface bg-dangerSurface' : 'border-border bg-card',
        )}
      >
        {children ?? (
          <View className="max-w-full flex-row items-center gap-2">
            {isWarning && <Icon icon={TriangleAlert} tone="danger" />}
            <AppText
              variant="strong"
              tone={isWarning ? 'danger' : 'foreground'}
              className="shrink font-title"
            >
              {title}
            </AppText>
          </View>
        )}
        {detail !== undefined && (
          <AppText variant="small" tone={isWarning ? 'danger' : 'muted'}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
