import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useCompanyIfAny } from '../context/CompanyContext';
import { useAppTheme } from '../theme';
import { CompanyTabs } from './CompanyTabs';
import { type AreaRoutes, areaScreens } from './routes';
import { inBoundary } from './ScreenBoundary';
import type { Routes } from './types';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS = Object.entries(areaScreens) as [keyof AreaRoutes, () => ComponentType][];

export function AppNavigator(): ReactElement {
  const first = useCompanyIfAny() ? 'Tabs' : 'Companies';
  return (
    <NavigationContainer theme={useAppTheme().navigation} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        initialRouteName={first}
        screenLayout={inBoundary}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={CompanyTabs} />
        {SCREENS.map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
