import {StyleSheet, View} from 'react-native';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {spacing} from '../../styles/theme';
import Glow from '../ring/Glow';
import AppText from './AppText';

export default function EmptyState({Illustration, title, message, children}) {
  const size = useIsShortScreen() ? 140 : 200;
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.picture, {height: size}]}>
        <Glow size={size * 1.4} />
        <Illustration width={size * 0.92} />
      </View>
      <AppText role="heading" variant="header" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.gutter,
  },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.tight,
  },
  message: {maxWidth: 288},
  actions: {minWidth: 220, gap: spacing.small, marginTop: spacing.gap},
});
