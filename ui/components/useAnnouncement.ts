import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes VoiceOver and TalkBack speak each new `message`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
