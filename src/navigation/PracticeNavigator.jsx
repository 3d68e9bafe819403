import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import SheetHost from '../components/common/SheetHost.jsx';
import { colors } from '../styles/theme.js';
import { PushedFrame } from './frames.jsx';
import { neverReorder } from './neverReorder.js';
import { screens, services } from './routes/index.js';
import SyncBanner from './SyncBanner.jsx';
import TabNavigator from './TabNavigator.jsx';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

const screenLayout = props => <PushedFrame {...props} />;

function PracticeNavigator() {
  return (
    <NavigationContainer theme={THEME}>
      <SheetHost>
        <SyncBanner>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={screenLayout}
            UNSTABLE_router={neverReorder}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {screens.map(screen => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </Stack.Navigator>
        </SyncBanner>
        {services.map((Service, index) => (
          <Service key={index} />
        ))}
      </SheetHost>
    </NavigationContainer>
  );
}

export default memo(PracticeNavigator);
