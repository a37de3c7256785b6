import {createStackNavigator} from '@react-navigation/stack';
import ArchivedBoxesScreen from '../screens/ArchivedBoxesScreen';
import AwayScreen from '../screens/AwayScreen';
import BoxDetailScreen from '../screens/BoxDetailScreen';
import CalendarScreen from '../screens/CalendarScreen';
import CatDetailScreen from '../screens/CatDetailScreen';
import CatsScreen from '../screens/CatsScreen';
import HistoryScreen from '../screens/HistoryScreen';
import HomeScreen from '../screens/HomeScreen';
import SettingsScreen from '../screens/SettingsScreen';
import VetSummaryScreen from '../screens/VetSummaryScreen';
import {STACK_OPTIONS} from './stackOptions';
import {TABS} from './tabs';

const Stack = createStackNavigator();

// Each tab's stack can show every screen, so a link from a cat to a box to its
// history stays in one tab and Back retraces it.
export default function TabStack({route}) {
  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].screenName}
      screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Cats" component={CatsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="ArchivedBoxes" component={ArchivedBoxesScreen} />
      <Stack.Screen name="Away" component={AwayScreen} />
      <Stack.Screen name="BoxDetail" component={BoxDetailScreen} />
      <Stack.Screen name="Calendar" component={CalendarScreen} />
      <Stack.Screen name="CatDetail" component={CatDetailScreen} />
      <Stack.Screen name="VetSummary" component={VetSummaryScreen} />
    </Stack.Navigator>
  );
}
