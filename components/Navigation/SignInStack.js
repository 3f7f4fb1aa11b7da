import {createNativeStackNavigator} from '@react-navigation/native-stack';

import CodeEntry from '../CodeEntry';
import SignIn from '../SignIn';

const Stack = createNativeStackNavigator();

const SignInStack = () => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name="SignIn" component={SignIn} />
    <Stack.Screen name="CodeEntry" component={CodeEntry} />
  </Stack.Navigator>
);

export default SignInStack;
