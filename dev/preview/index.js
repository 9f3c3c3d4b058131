import { registerRootComponent } from 'expo';

import App from '../../driver-app/App';
import { storeSession } from '../fakes/storeSession';
import { createPreviewDevice } from './createPreviewDevice';
import { emulateFontScale } from './emulateFontScale';
import './preview.css';

// Browser tests define `trechoPreset` before the page loads, and drive `trechoDevice.controls`.
const preset = window.trechoPreset;
const device = createPreviewDevice(preset);
window.trechoDevice = device;
if (preset?.fontScale) {
  emulateFontScale(preset.fontScale);
}

/** Stores a session for `token` on the first load only, so that a reload acts as an app restart. */
async function signInOnce(token) {
  if (token && localStorage.getItem('presetToken') !== token) {
    localStorage.setItem('presetToken', token);
    await storeSession(device, token);
  }
}

signInOnce(preset?.token).then(() => registerRootComponent(() => <App device={device} />));
