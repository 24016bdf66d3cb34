import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '../../ui/Button';
import { useNavigator } from '../shared/useNavigator';
import { Trouble } from './Trouble';

/** Keeps a screen that throws from taking down the app, and the saves under way with it. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const navigator = useNavigator();
  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Trouble title="This screen stopped working" failure={error} onRetry={resetErrorBoundary}>
          {navigator.canGoBack() && (
            <Button kind="plain" label="Back to Projects" onPress={() => navigator.popTo('Projects')} />
          )}
        </Trouble>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
