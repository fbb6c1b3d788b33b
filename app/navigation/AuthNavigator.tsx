import { createStackNavigator } from '@react-navigation/stack';

import { ForgotPasswordScreen } from '../screens/auth/forgot-password/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/sign-in/SignInScreen';
import { NavigationRoot, stackScreenOptions } from './NavigationRoot';
import type { AuthParamList } from './types';

const Stack = createStackNavigator<AuthParamList>();

export function AuthNavigator() {
  return (
    <NavigationRoot>
      <Stack.Navigator screenOptions={stackScreenOptions}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
