import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {useBrand} from '../../tools/api/brand';
import {usePurchaseSync} from '../../tools/billing/useCheckout';
import {useDeletedAccountCleanup} from '../../tools/useAccountActions';
import {useLiveUpdates} from '../../tools/useLiveUpdates';
import Account from '../Account';
import BrandSetup from '../BrandSetup';
import Connections from '../Connections';
import CreditHistory from '../CreditHistory';
import Editor from '../Editor';
import Export from '../Export';
import Plans from '../Plans';
import Recorder from '../Recorder';
import SchedulePost from '../SchedulePost';
import ShootPlan from '../ShootPlan';
import TakeReview from '../TakeReview';
import Launch from './Launch';
import {isPathOpen} from './linking';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

// From iOS 26 the back gesture starts anywhere by default, also on a slider or a timeline.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const AccountStack = () => {
  const brandQuery = useBrand();
  useLiveUpdates(isPathOpen);
  usePurchaseSync();
  useDeletedAccountCleanup();

  if (brandQuery.data === undefined) {
    return <Launch brandQuery={brandQuery} />;
  }
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {brandQuery.data === null ? (
        <Stack.Screen name="FirstBrandSetup" component={BrandSetup} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="ShootPlan" component={ShootPlan} />
          <Stack.Screen
            name="Recorder"
            component={Recorder}
            options={{animation: 'fade', gestureEnabled: false}}
          />
          <Stack.Screen name="TakeReview" component={TakeReview} />
          <Stack.Screen name="Editor" component={Editor} />
          <Stack.Screen name="Export" component={Export} />
          <Stack.Screen name="SchedulePost" component={SchedulePost} />
          <Stack.Screen name="Connections" component={Connections} />
          <Stack.Screen
            name="Plans"
            component={Plans}
            options={{animation: 'slide_from_bottom'}}
          />
          <Stack.Screen name="CreditHistory" component={CreditHistory} />
          <Stack.Screen name="BrandSetup" component={BrandSetup} />
          <Stack.Screen name="Account" component={Account} />
        </>
      )}
    </Stack.Navigator>
  );
};

export default AccountStack;
