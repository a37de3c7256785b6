import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useSelector} from 'react-redux';
import BoxEditScreen from '../screens/BoxEditScreen';
import CatEditScreen from '../screens/CatEditScreen';
import LoadingScreen from '../screens/LoadingScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import {selectIsOnboarded, selectStorageStatus} from '../store/selectors';
import {STORAGE_STATUS} from '../store/slices/sessionSlice';
import {navigationTheme} from '../styles/theme';
import TabNavigator from './TabNavigator';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createStackNavigator();

export default function RootNavigator() {
  const storageStatus = useSelector(selectStorageStatus);
  const isOnboarded = useSelector(selectIsOnboarded);

  if (storageStatus === STORAGE_STATUS.loading) {
    return <LoadingScreen />;
  }
  if (storageStatus !== STORAGE_STATUS.ready) {
    return <RecoveryScreen />;
  }
  if (!isOnboarded) {
    return <WelcomeScreen />;
  }
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="BoxEdit" component={BoxEditScreen} />
        <Stack.Screen name="CatEdit" component={CatEditScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
