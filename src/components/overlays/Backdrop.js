import {Pressable, StyleSheet, View} from 'react-native';
import {useDismissRequest} from '../../hooks/useDismissRequest';
import {layout} from '../../styles/layout';
import {colors} from '../../styles/theme';

// Dims the app behind children. A tap outside them, Android's back button and
// VoiceOver's escape gesture each call onDismiss.
export default function Backdrop({label, onDismiss, children}) {
  useDismissRequest(onDismiss);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={layout.fill}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={styles.backdrop}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, backgroundColor: colors.backdrop},
});
