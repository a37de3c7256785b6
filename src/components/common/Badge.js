import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../styles/theme';
import AppText from './AppText';

export default function Badge({label}) {
  return (
    <View style={styles.badge}>
      <AppText variant="caption" color="accent">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentTint,
  },
});
