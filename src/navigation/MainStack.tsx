import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Routes } from '../config/routes';
import { assignmentsScreens } from '../screens/assignments';
import { documentsScreens } from '../screens/documents';
import { foldersScreens } from '../screens/folders';
import { resolutionsScreens } from '../screens/resolutions';
import { searchScreens } from '../screens/search';
import { settingsScreens } from '../screens/settings';
import { templatesScreens } from '../screens/templates';
import { waitingScreens } from '../screens/waiting';

const Stack = createNativeStackNavigator<Routes>();

const SCREENS = Object.entries({
  ...foldersScreens,
  ...documentsScreens,
  ...resolutionsScreens,
  ...searchScreens,
  ...templatesScreens,
  ...assignmentsScreens,
  ...waitingScreens,
  ...settingsScreens,
}) as [keyof Routes, ComponentType][];

export function MainStack() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
