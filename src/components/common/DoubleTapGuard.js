import {StyleSheet, View} from 'react-native';
import {useDelayedFlag} from '../../hooks/useDelayedFlag';

export const DOUBLE_TAP_MS = 400;

// Absorbs its parent's touches until isActive has held for DOUBLE_TAP_MS, so the
// second tap of a double tap cannot press what the first one revealed.
export default function DoubleTapGuard({isActive}) {
  const acceptsTouches = useDelayedFlag(isActive, DOUBLE_TAP_MS);
  return (
    !acceptsTouches && (
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
