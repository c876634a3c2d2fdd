import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to the screen reader once it has been unchanged for `debounceMs`. */
export function useAnnouncement(message, debounceMs = 0) {
  useEffect(() => {
    if (!message) return undefined;
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      debounceMs,
    );
    return () => clearTimeout(timeoutId);
  }, [message, debounceMs]);
}
