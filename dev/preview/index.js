import { registerRootComponent } from 'expo';

import App from '../../driver-app/App';
import { storeSession } from '../fakes/storeSession';
import { createPreviewDevice } from './createPreviewDevice';
import { emulateFontScale } from './emulateFontScale';
import { forwardKeyToNumberPad } from './forwardKeyToNumberPad';
import { limitWindowWidth } from './limitWindowWidth';
import './preview.css';

limitWindowWidth();
window.addEventListener('keydown', forwardKeyToNumberPad);

// Browser tests define `trechoPreset` before the page loads, and drive `trechoDevice.controls`.
const preset = window.trechoPreset;
if (preset?.fontScale) {
  emulateFontScale(preset.fontScale);
}

/** Stores a session for `token` on the first load only, so that a reload acts as an app restart. */
async function signInOnce(device, token) {
  if (token && localStorage.getItem('presetToken') !== token) {
    localStorage.setItem('presetToken', token);
    await storeSession(device, token);
  }
}

createPreviewDevice(preset).then(async (device) => {
  window.trechoDevice = device;
  await signInOnce(device, preset?.token);
  registerRootComponent(() => <App device={device} />);
});
