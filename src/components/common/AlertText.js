import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import AppText from './AppText';

// iOS has no live regions, so the message is announced explicitly.
export default function AlertText({message, ...textProps}) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="secondary" color="error" {...textProps}>
      {message}
    </AppText>
  );
}
