import {StyleSheet, View} from 'react-native';
import AlertText from '../common/AlertText';
import AppText from '../common/AppText';

// A label above an input, and below it the error or else the hint.
export default function Field({label, hint, error, children}) {
  return (
    <View style={styles.field}>
      {label && (
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {error && <AlertText message={error} />}
      {hint && !error && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: 6}});
