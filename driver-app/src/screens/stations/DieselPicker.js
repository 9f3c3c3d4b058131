import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import HeaderChip from '../../components/HeaderChip';
import SelectSheet from '../../components/SelectSheet';
import { DIESEL_OPTIONS, FUEL_TYPE_LABELS } from '../fuel/fuelTypes';

export default function DieselPicker({ fuelType, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <HeaderChip
        label={FUEL_TYPE_LABELS[fuelType]}
        trailingIcon={ChevronDown}
        accessibilityHint="Muda o diesel dos preços da lista"
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isVisible={isOpen}
        title="Ver preços de"
        options={DIESEL_OPTIONS}
        value={fuelType}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
