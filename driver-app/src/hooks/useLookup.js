import { useNavigation } from '@react-navigation/native';

import { useApiMutation } from './useApiMutation';
import { useDevice } from './useDevice';

/**
 * Finds what the driver is about to pay: `startLookup(source)` runs `request(api, source)`, and then
 * `onFound(result, source)` if the screen is still focused.
 */
export function useLookup(request, onFound) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { mutate, reset, error, isPending, variables } = useApiMutation({
    request,
    onError: () => haptics.playError(),
  });

  function handleSuccess(result, source) {
    if (navigation.isFocused()) onFound(result, source);
  }

  function startLookup(source, onError) {
    mutate(source, { onSuccess: handleSuccess, onError });
  }

  return {
    startLookup,
    retryLookup: () => startLookup(variables),
    reset,
    error,
    isPending,
    source: variables,
  };
}
