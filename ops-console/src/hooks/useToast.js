import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns `showToast(message, tone)`. The default tone is `success`. */
export function useToast() {
  return use(ToastContext);
}
