import { useEffect, useState } from 'react';

import AppProviders from './src/AppProviders';
import { createAppServices } from './src/createAppServices';
import RootNavigator from './src/navigation/RootNavigator';
import AppLock from './src/screens/appLock/AppLock';
import { fontAssets } from './src/theme/fontAssets';

export default function App({ device }) {
  const [services] = useState(() => createAppServices(device));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Neither failure may leave the splash screen up: the app opens signed out or in system fonts.
    Promise.allSettled([services.session.restore(), device.loadFonts(fontAssets)]).then(() =>
      setIsReady(true),
    );
    return services.session.close;
  }, [device, services]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <AppLock>
        <RootNavigator onReady={device.hideSplash} />
      </AppLock>
    </AppProviders>
  );
}
