import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** Like React's `lazy`, whose Suspense would hold the component back for 300 ms. */
export function loadedOnUse<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: ComponentType<Props> | undefined;
  return function LoadedOnUse(props: Props) {
    const [Component, setComponent] = useState(() => loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      load().then((component) => {
        loaded = component;
        setComponent(() => component);
      }, showBoundary);
    }, [showBoundary]);
    return Component && <Component {...props} />;
  };
}
