import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider, NoticeProvider } from './src/context';
import { RootStack } from './src/navigation/RootStack';
import { Launch } from './src/screens/Launch';
import type { Parts } from './src/screens/Launch';

export function App(parts: Parts) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider records={parts.records}>
          <Launch {...parts}>
            <NoticeProvider>
              <RootStack />
            </NoticeProvider>
          </Launch>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
