import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {Platform, StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import {toastDismissed} from '../store/slices/feedbackSlice';
import {TAB_BAR_OVERHANG} from '../styles/layout';
import {colors, spacing} from '../styles/theme';
import ScoopButton from './ScoopButton';
import {TABS} from './tabs';

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export default function TabBar({state, navigation, insets}) {
  const dispatch = useDispatch();

  const renderTab = route => {
    const {screenName, icon} = TABS[route.name];
    const isSelected = state.routes[state.index] === route;
    const color = isSelected ? 'accent' : 'textSecondary';

    // The selected tab's stack returns to its first screen on tabPress.
    const handlePress = () => {
      dispatch(toastDismissed());
      navigation.emit({type: 'tabPress', target: route.key});
      if (!isSelected) {
        navigation.navigate(route.name);
      }
    };

    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        aria-label={screenName}
        aria-selected={isSelected}
        onPress={handlePress}
        style={styles.tab}>
        <Icon name={icon} color={color} size={22} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.1}>
          {screenName}
        </AppText>
      </Touchable>
    );
  };

  // Navigating to the visible screen would render every navigator again.
  const showHome = () => {
    const route = state.routes[state.index];
    const screenName =
      getFocusedRouteNameFromRoute(route) ?? TABS[route.name].screenName;
    if (screenName !== 'Home') {
      navigation.navigate('HomeTab', {screen: 'Home', pop: true});
    }
  };

  return (
    <View style={styles.container}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {paddingBottom: Math.max(insets.bottom, spacing.small)},
        ]}>
        {state.routes.slice(0, 2).map(renderTab)}
        <View style={styles.buttonSpace} />
        {state.routes.slice(2).map(renderTab)}
      </View>
      <View style={styles.button}>
        <ScoopButton onScooped={showHome} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container overlaps the screen, so that the raised button lies inside its
  // bounds. Android does not deliver touches outside a parent.
  container: {
    marginTop: -TAB_BAR_OVERHANG,
    paddingTop: TAB_BAR_OVERHANG,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.tight,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, height: 56, alignItems: 'center', gap: 3, paddingTop: 10},
  buttonSpace: {width: 82},
  button: {position: 'absolute', top: 0, alignSelf: 'center'},
});
