import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { FieldScrollerContext } from '@/hooks/app/useFieldScrolling';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';

/** An input reports its focus to the field around it. */
export const FieldFocusContext = createContext<(isFocused: boolean) => void>(() => undefined);

export interface FieldProps {
  label?: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  /** Below the message. */
  footer?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, footer, className, children }: FieldProps) {
  const frameRef = useRef<View>(null);
  const scroller = use(FieldScrollerContext);
  useAnnouncement(error);
  useEffect(() => {
    if (error !== undefined) scroller?.revealField(frameRef);
  }, [error, scroller]);

  const message = error ?? hint;
  return (
    <View ref={frameRef} collapsable={false} className={mergeClassNames('gap-1.5', className)}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      <FieldFocusContext
        value={(isFocused) => scroller?.setFocusedField(isFocused ? frameRef : null)}
      >
        {children}
      </FieldFocusContext>
      {message !== undefined && (
        <AppText
          variant="small"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      )}
      {footer}
    </View>
  );
}
