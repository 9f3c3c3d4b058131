import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import { useField } from 'formik';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import FormikTextField from '../../components/FormikTextField';
import SelectField from '../../components/SelectField';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { maskCep } from '../../utils/masks';
import { useCepLookup } from './useCepLookup';

const STATE_OPTIONS = getStates().map(({ code, name }) => ({ value: code, label: name }));

function CepField() {
  const { changeCep, isLoading, isStreetUnknown } = useCepLookup();
  return (
    <FormikTextField
      name="cep"
      label="CEP"
      placeholder="00000-000"
      hint={isStreetUnknown ? 'Não achamos a rua deste CEP. Complete abaixo.' : undefined}
      inputMode="numeric"
      autoComplete="postal-code"
      mask={maskCep}
      onChangeText={changeCep}
      trailing={
        isLoading && (
          <ActivityIndicator
            aria-label="Buscando o endereço"
            color={colors.accentText}
            style={styles.spinner}
          />
        )
      }
    />
  );
}

function StateField() {
  const [{ value }, { touched, error }, { setValue }] = useField('uf');
  return (
    <SelectField
      label="Estado"
      options={STATE_OPTIONS}
      value={value}
      error={touched ? error : undefined}
      onChange={setValue}
    />
  );
}

/** Needs an enclosing Formik form with `addressSchema` and the values of `toAddressValues`. */
export default function AddressFields() {
  const { isLargeText } = useLayoutMetrics();

  return (
    <>
      <CepField />
      <FormikTextField
        name="street"
        label="Rua"
        autoCapitalize="words"
        autoComplete="address-line1"
      />
      <View style={[styles.pair, !isLargeText && styles.row]}>
        <FormikTextField
          name="number"
          label="Número"
          placeholder="Ou S/N"
          autoCapitalize="characters"
          autoCorrect={false}
          style={!isLargeText && styles.number}
        />
        <FormikTextField
          name="complement"
          label="Complemento"
          placeholder="Opcional"
          autoComplete="address-line2"
          style={!isLargeText && styles.complement}
        />
      </View>
      <FormikTextField
        name="district"
        label="Bairro"
        placeholder="Opcional"
        autoCapitalize="words"
      />
      <FormikTextField name="city" label="Cidade" autoCapitalize="words" />
      <StateField />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { marginRight: spacing.md },
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
  number: { flex: 2 },
  complement: { flex: 3 },
});
