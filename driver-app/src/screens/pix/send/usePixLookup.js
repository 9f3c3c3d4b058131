import { useNavigation } from '@react-navigation/native';

import { lookUpAccount, lookUpCode, lookUpKey, lookUpRecipient } from '../../../api/pixTransfers';
import { useLookup } from '../../../hooks/useLookup';
import { normaliseSearchText } from '../../../utils/text';

const REQUESTS_BY_KIND = {
  key: lookUpKey,
  code: lookUpCode,
  account: lookUpAccount,
  recipient: lookUpRecipient,
};
const CODE_MARKER = normaliseSearchText('br.gov.bcb.pix');

/** Returns the lookup source for typed or pasted `text`. The server parses and validates it. */
export function buildTextSource(text) {
  const isCode = normaliseSearchText(text).includes(CODE_MARKER);
  return isCode ? { kind: 'code', brCode: text } : { kind: 'key', key: text };
}

export function getTransferRouteName(lookup) {
  return lookup.isAmountFixed ? 'PixConfirm' : 'PixAmount';
}

/**
 * `useLookup` for a recipient. A source is a `kind` and the fields of its request. `onFound`
 * receives `{lookup, source}`, the parameters of the transfer screens, which open by default.
 */
export function usePixLookup(onFound) {
  const navigation = useNavigation();

  function handleResult(lookup, source) {
    if (onFound) onFound({ lookup, source });
    else navigation.navigate(getTransferRouteName(lookup), { lookup, source });
  }

  return useLookup((api, { kind, ...fields }) => REQUESTS_BY_KIND[kind](api, fields), handleResult);
}
