import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import Calendar from '../Calendar';
import Home from '../Home';
import Ideas from '../Ideas';
import RecordQueue from '../RecordQueue';
import Settings from '../Settings';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator
    initialRouteName="Home"
    backBehavior="initialRoute"
    tabBar={renderTabBar}
    screenOptions={{headerShown: false}}>
    <Tab.Screen
      name="RecordQueue"
      component={RecordQueue}
      options={{title: 'Record', icon: 'videocam'}}
    />
    <Tab.Screen
      name="Ideas"
      component={Ideas}
      options={{title: 'Ideas', icon: 'bulb'}}
    />
    <Tab.Screen
      name="Home"
      component={Home}
      options={{title: 'Home', icon: 'home'}}
    />
    <Tab.Screen
      name="Calendar"
      component={Calendar}
      options={{title: 'Calendar', icon: 'calendar'}}
    />
    <Tab.Screen
      name="Settings"
      component={Settings}
      options={{title: 'Settings', icon: 'person'}}
    />
  </Tab.Navigator>
);

export default Tabs;
