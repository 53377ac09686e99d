import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import type { ViewProps } from 'react-native';

/** Tells screen readers of `text`: a phone is told directly, and a browser watches the region. */
export function Announcement({ text, ...rest }: ViewProps & { text?: string }) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <View {...rest} aria-live={Platform.OS === 'web' ? 'polite' : undefined} />;
}
