import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import TabBar from './TabBar';
import TabStack from './TabStack';
import {TABS} from './tabs';
import {useExternalNavigation} from './useExternalNavigation';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export default function TabNavigator({navigation}) {
  useExternalNavigation(navigation);
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {Object.keys(TABS).map(name => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
}
