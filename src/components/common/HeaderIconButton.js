import {StyleSheet} from 'react-native';
import IconButton from './IconButton';

// Aligns the glyph, not its larger touch target, with the trailing gutter.
export default function HeaderIconButton(props) {
  return <IconButton style={styles.button} {...props} />;
}

const styles = StyleSheet.create({button: {marginRight: -10}});
