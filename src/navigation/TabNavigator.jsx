import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabFrame } from './frames.jsx';
import { tabs } from './routes/index.js';
import TabBar from './TabBar.jsx';

const Tab = createBottomTabNavigator();

const tabBar = props => <TabBar {...props} />;
const screenLayout = props => <TabFrame {...props} />;

export default function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      // No freezeOnBlur: with it, quick taps can leave one tab showing for good.
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
