import {StyleSheet} from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

// A text-only action at the trailing edge of a header row.
export default function TextButton({label, variant = 'button', ...props}) {
  return (
    <Touchable style={styles.button} {...props}>
      <AppText variant={variant} color="accent" maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'flex-end', justifyContent: 'center'},
});
