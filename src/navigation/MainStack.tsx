import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType } from 'react';
import { Platform } from 'react-native';
import { DocumentActionsHost } from '../components/documents/DocumentActionsHost';
import { NoRoomBanner } from '../components/sync/NoRoomBanner';
import { OvertakenBanner } from '../components/sync/OvertakenBanner';
import { CrashGuard, useStillness } from '../components/ui';
import type { Routes } from '../config/routes';
import { useSearchIndexing } from '../hooks/useSearch';
import { assignmentsScreens } from '../screens/assignments';
import { documentsScreens } from '../screens/documents';
import { foldersScreens } from '../screens/folders';
import { resolutionsScreens } from '../screens/resolutions';
import { searchScreens } from '../screens/search';
import { settingsScreens } from '../screens/settings';
import { templatesScreens } from '../screens/templates';
import { waitingScreens } from '../screens/waiting';
import { useLook } from '../theme';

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

/** A browser's Back goes back one screen. The address never changes, so its history names no document. */
const BROWSER_BACK: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

const guarded: ComponentProps<typeof Stack.Navigator>['screenLayout'] = ({
  navigation,
  children,
}) => (
  <CrashGuard onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
    {children}
  </CrashGuard>
);

export function MainStack() {
  const { scheme, colours } = useLook();
  const still = useStillness();
  useSearchIndexing();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={BROWSER_BACK}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colours.page } }}
    >
      <DocumentActionsHost>
        <Stack.Navigator
          initialRouteName="Folders"
          screenOptions={{
            headerShown: false,
            animation: still ? 'none' : 'default',
            // From iOS 26 a swipe anywhere goes back, and would take pen strokes and card swipes.
            fullScreenGestureEnabled: false,
          }}
          screenLayout={guarded}
        >
          {SCREENS.map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
        <OvertakenBanner />
        <NoRoomBanner />
      </DocumentActionsHost>
    </NavigationContainer>
  );
}
