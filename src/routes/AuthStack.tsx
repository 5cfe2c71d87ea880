import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RedeemInviteScreen } from 'src/components/screens/auth/RedeemInvite';
import { ResetPasswordScreen } from 'src/components/screens/auth/ResetPassword';
import { SignInScreen } from 'src/components/screens/auth/SignIn';

import type { AuthParamList } from './types';

const Stack = createNativeStackNavigator<AuthParamList>();

export function AuthStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="RedeemInvite" component={RedeemInviteScreen} />
    </Stack.Navigator>
  );
}
