import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Longer than the pause between keystrokes or drag updates, so only the final text is spoken. */
const ANNOUNCEMENT_DELAY_MS = 600;

/** Has screen readers speak `text` once it has stopped changing. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text === undefined) return;
    const timeout = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [text]);
}
