import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './app-text';

/** An error beside the control that caused it. Screen readers speak it when it appears. */
export function ErrorText({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
