import CalendarDays from 'lucide-react-native/icons/calendar-days';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import Chip from '../../components/Chip';
import SearchField from '../../components/SearchField';
import { spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import PeriodSheet from './PeriodSheet';

export default function SearchControls({ search, onChange }) {
  const { isNarrow } = useLayoutMetrics();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setPeriod = (period) => onChange({ ...search, period });

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <View style={styles.controls}>
      <View style={isNarrow ? styles.fullField : styles.field}>
        <SearchField
          autoFocus
          placeholder="Nome ou valor"
          value={search.text}
          onChangeText={(text) => onChange({ ...search, text })}
        />
      </View>
      <Chip icon={CalendarDays} label="Período" onPress={openSheet} />
      {search.period && (
        <Chip
          isMuted
          isSelected
          label={search.period.label}
          aria-label={`Remover período: ${search.period.label}`}
          trailingIcon={X}
          onPress={() => setPeriod(null)}
        />
      )}
      {isSheetOpen && (
        <PeriodSheet
          period={search.period}
          onChange={setPeriod}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  field: { flexGrow: 1, flexBasis: '55%' },
  fullField: { width: '100%' },
});
