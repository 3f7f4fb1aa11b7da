import Ionicons from '@expo/vector-icons/Ionicons';
import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {StyleSheet} from 'react-native';
import {SystemBars} from 'react-native-edge-to-edge';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import Toast from './components/common/Toast';
import Navigation from './components/Navigation';
import AccountStack from './components/Navigation/AccountStack';
import SignInStack from './components/Navigation/SignInStack';
import {FONT_FILES} from './constants/fontFiles';
import {colors} from './constants/theme';
import {useConnectivityMonitor} from './tools/connectivity';
import {EditsProvider} from './tools/editing/EditsContext';
import {QueryProvider} from './tools/QueryProvider';
import {ServicesContext} from './tools/ServicesContext';
import {SessionProvider, useSession} from './tools/SessionContext';
import {ShootChangesProvider} from './tools/shoots/ShootChangesContext';
import {ToastProvider} from './tools/ToastContext';
import {UploadsProvider} from './tools/uploads/UploadsContext';

SplashScreen.preventAutoHideAsync();

const SessionScreens = () => {
  const userId = useSession().session?.userId;
  // The key discards all in-memory state when the account changes.
  return (
    <QueryProvider key={userId} userId={userId}>
      <ToastProvider>
        {userId ? (
          <ShootChangesProvider>
            <UploadsProvider>
              <EditsProvider>
                <Navigation>
                  <AccountStack />
                </Navigation>
              </EditsProvider>
            </UploadsProvider>
          </ShootChangesProvider>
        ) : (
          <Navigation>
            <SignInStack />
          </Navigation>
        )}
        <Toast />
      </ToastProvider>
    </QueryProvider>
  );
};

const App = ({services}) => {
  const [hasLoadedFonts, fontError] = useFonts({
    ...FONT_FILES,
    ...Ionicons.font,
  });
  useConnectivityMonitor(services.network);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SystemBars style="light" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionProvider>
            {(hasLoadedFonts || fontError) && <SessionScreens />}
          </SessionProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});

export default App;
