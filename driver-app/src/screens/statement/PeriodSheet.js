import { FormikProvider, useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import FormikTextField from '../../components/FormikTextField';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { formatCalendarDate, toCalendarDate } from '../../utils/dates';
import { maskDate } from '../../utils/masks';
import { createPeriodSchema, listPresetPeriods, parseTypedPeriod } from './periods';

export default function PeriodSheet({ period, onChange, onClose }) {
  const serverTime = useServerTime();
  const { isLargeText } = useLayoutMetrics();

  function selectPeriod(selectedPeriod) {
    onChange(selectedPeriod);
    onClose();
  }

  const form = useFormik({
    initialValues: {
      startText: period ? formatCalendarDate(period.startDate) : '',
      endText: formatCalendarDate(period?.endDate ?? toCalendarDate(serverTime)),
    },
    validationSchema: createPeriodSchema(toCalendarDate(serverTime)),
    onSubmit: (values) => selectPeriod(parseTypedPeriod(values)),
  });
  const dateFieldProps = {
    mask: maskDate,
    inputMode: 'numeric',
    placeholder: 'dd/mm/aaaa',
    style: !isLargeText && styles.halfField,
  };

  return (
    <BottomSheet
      isVisible
      title="Período"
      footer={<Button label="Usar estas datas" onPress={form.submitForm} />}
      onClose={onClose}
    >
      <View style={styles.presets}>
        {listPresetPeriods(serverTime).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.label === period?.label}
            onPress={() => selectPeriod(preset)}
            style={isLargeText ? styles.fullPreset : styles.halfPreset}
          />
        ))}
      </View>
      <FormikProvider value={form}>
        <View style={[styles.fields, !isLargeText && styles.row]}>
          <FormikTextField name="startText" label="Início" {...dateFieldProps} />
          <FormikTextField name="endText" label="Fim" {...dateFieldProps} />
        </View>
      </FormikProvider>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfPreset: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.sm },
  fullPreset: { width: '100%' },
  fields: { gap: spacing.sm, marginTop: spacing.sm },
  row: { flexDirection: 'row' },
  halfField: { flex: 1 },
});
