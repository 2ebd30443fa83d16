import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createHttpApi } from './src/api/httpApi';
import { ToastHost } from './src/components/ui';
import { MainStack } from './src/navigation/MainStack';
import { SessionGate } from './src/screens/auth/SessionGate';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createSession } from './src/store/createSession';
import { openWorkspace } from './src/usecases/openWorkspace';

/** The composition root: the one place where the real device and server are handed to the app. */
function createAppSession() {
  const device = createDeviceServices();
  return createSession({
    device,
    openWorkspace,
    connect: (baseUrl, tokens) =>
      createHttpApi({ baseUrl, tokens, sendBytes: device.sendBytes }),
  });
}

export function App() {
  const [session] = useState(createAppSession);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <SessionGate session={session}>
          <ToastHost>
            <MainStack />
          </ToastHost>
        </SessionGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
