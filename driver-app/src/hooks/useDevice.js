import { useServices } from './useServices';

/** Returns the hardware and OS services. `src/device/nativeDevice.js` defines the interface. */
export function useDevice() {
  return useServices().device;
}
