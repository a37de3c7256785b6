import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../styles/theme';
import AppText from '../common/AppText';
import Backdrop from './Backdrop';

export default function Dialog({title, message, actions, onDismiss, children}) {
  const {top, bottom} = useSafeAreaInsets();
  const margins = {
    marginTop: top + spacing.gutter,
    marginBottom: bottom + spacing.gutter,
  };
  return (
    <Backdrop label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.dialog, margins]}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {message && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 342,
    paddingVertical: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {gap: spacing.gap, paddingHorizontal: 20},
  actions: {gap: spacing.gap, paddingHorizontal: 20, paddingTop: 20},
});
