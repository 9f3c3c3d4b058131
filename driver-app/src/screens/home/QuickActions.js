import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Barcode from 'lucide-react-native/icons/barcode';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { Pressable, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';

const ACTIONS = [
  { label: 'Pix', icon: ArrowLeftRight, routeName: 'PixHome' },
  { label: 'Pagar', icon: Barcode, routeName: 'BillHome' },
  { label: 'Cartão', icon: CreditCard, routeName: 'Card' },
  { label: 'Sacar', icon: Banknote, routeName: 'Withdraw' },
];

export default function QuickActions({ isDisabled }) {
  const navigation = useNavigation();
  const { isLargeText } = useLayoutMetrics();

  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ label, icon: Icon, routeName }) => (
        <Pressable
          key={routeName}
          role="button"
          disabled={isDisabled}
          onPress={() => navigation.navigate(routeName)}
          style={({ pressed }) => [
            styles.action,
            isLargeText && styles.halfWidth,
            pressed && styles.pressed,
            isDisabled && styles.disabled,
          ]}
        >
          <Icon size={26} color={colors.text} />
          <AppText variant="detailStrong" color="text">
            {label}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 15,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  halfWidth: { flexBasis: '40%' },
  pressed: { backgroundColor: colors.surfaceMuted },
  disabled: { opacity: 0.45 },
});
