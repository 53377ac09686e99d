import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { BundledImages } from './src/components/atoms';
import { AppearanceProvider, NoticeProvider } from './src/context';
import { RootStack } from './src/navigation/RootStack';
import { Launch } from './src/screens/Launch';
import type { Parts } from './src/screens/Launch';

export function App(parts: Parts) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider records={parts.records}>
          <BundledImages value={parts.bank.images}>
            <Launch {...parts}>
              <NoticeProvider>
                <RootStack />
              </NoticeProvider>
            </Launch>
          </BundledImages>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
