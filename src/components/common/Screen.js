import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../styles/theme';

// The tab bar handles the bottom inset, except on a screen that isFullScreen.
export default function Screen({isFullScreen, children}) {
  const {top, right, bottom, left} = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isFullScreen ? bottom : 0,
    paddingLeft: left,
  };
  return <View style={[styles.screen, insets]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
});
