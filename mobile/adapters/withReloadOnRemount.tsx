import { reloadAppAsync } from 'expo';
import { type ComponentType, type ReactElement, useEffect } from 'react';

/**
 * Android can destroy the activity and keep the process, as when the app is swiped away during a
 * trip or the system font size changes. expo-speech then shuts down its engine and never rebinds
 * it, so a second mount reloads the app, which recreates the native modules.
 */
export function withReloadOnRemount(App: ComponentType): ComponentType {
  let hasMounted = false;
  return function ReloadOnRemount(): ReactElement {
    useEffect(() => {
      if (hasMounted) void reloadAppAsync('The Android activity was recreated');
      hasMounted = true;
    }, []);
    return <App />;
  };
}
