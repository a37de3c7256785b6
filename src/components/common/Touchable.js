import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../styles/theme';

export default function Touchable({style, ...props}) {
  return (
    <Pressable
      role="button"
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
});
