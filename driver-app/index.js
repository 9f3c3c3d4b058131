import { registerRootComponent } from 'expo';

import App from './App';
import { nativeDevice } from './src/device/nativeDevice';

registerRootComponent(() => <App device={nativeDevice} />);
