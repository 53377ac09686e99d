import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { ActionButton } from '../components/atoms';
import { TroublePage } from '../components/templates';
import { useWording } from '../config';
import type { StackRoutes } from './routes';

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const { trouble, common } = useWording();
  const goHome = () => (navigation.getParent() ?? navigation).reset({ routes: [{ name: 'Tabs' }] });
  return (
    <TroublePage testID="crashed" {...trouble.crash}>
      <ActionButton testID="home" label={common.home} onPress={goHome} />
      <ActionButton
        testID="retry"
        label={trouble.retry}
        look="quiet"
        onPress={resetErrorBoundary}
      />
    </TroublePage>
  );
}

/** A crash takes one screen, not the app, and leaves a way back to Home. */
export function ScreenGuard({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
