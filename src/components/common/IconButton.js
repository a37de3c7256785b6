import {StyleSheet} from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({icon, label, color, style, ...props}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={props.disabled ? 'outline' : color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
