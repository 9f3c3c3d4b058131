import Toast from 'react-native-toast-message';

import { changePixLimit } from '../../../api/pixLimits';
import { usePinAction } from '../../../hooks/usePinAction';

/** A `usePinAction` that asks for `limitCents` in `period`, and then shows `successText`. */
export function useLimitChange({ period, limitCents, description, successText, onSuccess }) {
  return usePinAction({
    description,
    request: (api, { pin }) => changePixLimit(api, period, { limitCents, pin }),
    onSuccess() {
      Toast.show({ type: 'success', text1: successText });
      onSuccess?.();
    },
  });
}
