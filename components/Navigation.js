import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';

import {colors} from '../constants/theme';
import {linking, navigationRef} from './Navigation/linking';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    border: colors.border,
  },
};

const Navigation = ({children}) => (
  <NavigationContainer
    ref={navigationRef}
    theme={navigationTheme}
    linking={linking}
    documentTitle={{enabled: false}}
    onReady={SplashScreen.hide}>
    {children}
  </NavigationContainer>
);

export default Navigation;
