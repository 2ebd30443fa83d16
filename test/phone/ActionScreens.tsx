import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DocumentActionsHost } from '../../src/components/documents/DocumentActionsHost';
import { ToastHost } from '../../src/components/ui';
import type { Routes } from '../../src/config/routes';
import { WorkspaceContext } from '../../src/hooks/useWorkspace';
import { LanguageProvider } from '../../src/i18n';
import type { Workspace } from '../../src/usecases/Workspace';

export const Stack = createNativeStackNavigator<Routes>();

interface Props {
  workspace: Workspace;
  /** `Stack.Screen`s. */
  children: ReactNode;
}

/** A few screens, with all that document actions need around them. */
export const ActionScreens = ({ workspace, children }: Props) => (
  <WorkspaceContext value={workspace}>
    <GestureHandlerRootView>
      <LanguageProvider language="en">
        <ToastHost>
          <NavigationContainer>
            <DocumentActionsHost>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                {children}
              </Stack.Navigator>
            </DocumentActionsHost>
          </NavigationContainer>
        </ToastHost>
      </LanguageProvider>
    </GestureHandlerRootView>
  </WorkspaceContext>
);
