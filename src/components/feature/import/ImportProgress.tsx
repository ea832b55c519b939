import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { Figure } from '@/components/ui/Figure';
import { useFormatter } from '@/hooks/app/useAppContext';
import { usePalette } from '@/hooks/app/usePalette';

interface ImportProgressProps {
  title: string;
  message: string;
  /** Null when the work has no measurable steps. */
  progressPct: number | null;
  /** Buttons. */
  children?: ReactNode;
}

export function ImportProgress({ title, message, progressPct, children }: ImportProgressProps) {
  const { formatPercent } = useFormatter();
  const palette = usePalette();
  return (
    <StatusMessage icon={FileSpreadsheet} title={title} message={message}>
      {progressPct === null ? (
        <ActivityIndicator aria-label={title} size="large" color={palette.accent} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={progressPct}
          className="mb-2 items-center gap-2"
        >
          <View className="h-2.5 self-stretch overflow-hidden rounded-full bg-accentSurface">
            <View
              className="h-full min-w-2.5 rounded-full bg-accent"
              style={{ width: `${progressPct}%` }}
            />
          </View>
          <Figure value={formatPercent(String(progressPct))} size="medium" tone="accent" />
        </View>
      )}
      {children}
    </StatusMessage>
  );
}
