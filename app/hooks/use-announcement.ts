import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** iOS has no live regions, so VoiceOver must be told about new text. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
