import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';

import { replaceCard, requestPhysicalCard } from '../../api/cards';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormExit } from '../../hooks/useFormExit';
import { addressSchema, toAddressValues } from '../address/address';
import { useCardAction } from './useCardAction';

/** Converts the server's `address.cep` to the form's `cep`. */
function toAddressErrors({ fieldErrors = {} }) {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([path, message]) => [path.replace('address.', ''), message]),
  );
}

/**
 * Orders a physical card to `savedAddress`, or without one to the address in `form`. With
 * `replacedCardId` the order cancels that card, and so needs the PIN.
 */
export function useCardRequest({ savedAddress, replacedCardId }) {
  const navigation = useNavigation();
  const { isFinished, finishEditing } = useFormExit(() =>
    navigation.popTo('Card', { kind: 'physical' }),
  );
  const form = useFormik({
    initialValues: toAddressValues(),
    validationSchema: savedAddress ? undefined : addressSchema,
    onSubmit: async () => startOrder(),
  });
  const onSuccess = () => finishEditing('Cartão pedido.');
  const firstOrder = useApiMutation({
    request: (api) => sendOrder(api, requestPhysicalCard),
    refreshesData: true,
    onSuccess,
  });
  const replacement = useCardAction({
    description: 'Para cancelar o cartão atual e pedir outro',
    request: (api, { pin }) => sendOrder(api, replaceCard, { cardId: replacedCardId, pin }),
    onSuccess,
  });

  function startOrder() {
    return replacedCardId ? replacement.requestPin() : firstOrder.mutate();
  }

  async function sendOrder(api, request, fields) {
    try {
      return await request(api, {
        ...fields,
        address: savedAddress ?? addressSchema.cast(form.values),
      });
    } catch (error) {
      form.setErrors(toAddressErrors(error));
      throw error;
    }
  }

  return {
    form,
    hasChanges: form.dirty && !isFinished,
    isPending: firstOrder.isPending,
    error: firstOrder.error ?? replacement.error,
    restriction: replacement.restriction,
    pinSheetProps: replacement.pinSheetProps,
  };
}
