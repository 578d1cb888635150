import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ResetPasswordScreen } from '../screens/Account/ResetPasswordScreen';
import { SignInScreen } from '../screens/Account/SignInScreen';
import { SignUpScreen } from '../screens/Account/SignUpScreen';
import { useAppTheme } from '../theme';
import type { AuthRoutes } from './types';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useAppTheme().navigation} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
