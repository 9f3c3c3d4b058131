import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import ToastMessage from './ToastMessage';

/** The renderers that react-native-toast-message uses, by toast type. */
export const toastConfig = {
  success: (toast) => <ToastMessage icon={CircleCheck} tone="success" toast={toast} />,
  error: (toast) => <ToastMessage icon={CircleAlert} tone="danger" toast={toast} />,
  info: (toast) => <ToastMessage icon={Info} tone="info" toast={toast} />,
};
