import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, the header arrow, Android Back and the iOS swipe call `onBack` instead. */
export function useStepBack(isEnabled, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
