import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/account/ErrorBoundary';
import { ConfirmHost } from './src/components/common/ConfirmHost';
import { PhoneColumn } from './src/components/common/PhoneColumn';
import { ToastHost } from './src/components/common/ToastHost';
import { ConnectionProvider } from './src/contexts/ConnectionContext';
import { LanguageProvider } from './src/contexts/LanguageContext';
import { SessionProvider } from './src/contexts/SessionContext';
import { Root } from './src/navigation/Root';
import { fontFiles } from './src/styles/fontFiles';

export function App() {
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <PhoneColumn>
            <LanguageProvider>
              <ErrorBoundary>
                <ConnectionProvider>
                  <SessionProvider>{(fontsLoaded || fontsFailed) && <Root />}</SessionProvider>
                  <ToastHost />
                  <ConfirmHost />
                </ConnectionProvider>
              </ErrorBoundary>
            </LanguageProvider>
          </PhoneColumn>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
