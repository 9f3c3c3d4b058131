import { isValidCep } from '@brazilian-utils/brazilian-utils/is-valid-cep';
import { useFormikContext } from 'formik';

import { getAddressSuggestion } from '../../api/onboarding';
import { useApiMutation } from '../../hooks/useApiMutation';

const SUGGESTED_FIELD_NAMES = ['street', 'district', 'city', 'uf'];

/** A slow response must not overwrite what was typed after `valuesAtRequest`. */
function applySuggestion(values, suggestion, valuesAtRequest) {
  const entries = SUGGESTED_FIELD_NAMES.filter(
    (name) => suggestion[name] && values[name] === valuesAtRequest[name],
  ).map((name) => [name, suggestion[name]]);
  return { ...values, ...Object.fromEntries(entries) };
}

/** Fills the enclosing form's address fields when `changeCep` receives a complete CEP. */
export function useCepLookup() {
  const form = useFormikContext();
  const lookup = useApiMutation({ request: getAddressSuggestion });

  function changeCep(cep) {
    if (cep === form.values.cep) {
      return;
    }
    form.setFieldValue('cep', cep);
    // Also drops the callback of a lookup that is still in flight.
    lookup.reset();
    if (isValidCep(cep)) {
      lookup.mutate(cep, {
        onSuccess: (suggestion) =>
          form.setValues((values) => applySuggestion(values, suggestion, form.values)),
      });
    }
  }

  return {
    changeCep,
    isLoading: lookup.isPending,
    isStreetUnknown: lookup.isError || (lookup.isSuccess && !lookup.data.street),
  };
}
