import { LinearGradient } from 'expo-linear-gradient';
import Nfc from 'lucide-react-native/icons/nfc';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import Tag from '../../components/Tag';
import { colors, gradients } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/layout';
import { InverseSurfaceContext } from '../../theme/surface';
import { CARD_KIND_LABELS } from './cardKinds';

const ASPECT_RATIO = 350 / 216;
const ROAD_PATH = 'M356 -26C288 6 282 50 279 96S262 190 218 244';
const APPEARANCES = {
  regular: { gradient: gradients.inverse, roadColor: colors.accent },
  frozen: {
    gradient: [colors.surfaceInverse, colors.borderOnInverse],
    roadColor: colors.inputBorder,
  },
};

function Road({ color }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 350 216" fill="none">
        <Path d={ROAD_PATH} stroke={color} strokeWidth={72} />
        <Path d={ROAD_PATH} stroke={colors.text} strokeWidth={3.5} strokeDasharray="17 15" />
      </Svg>
    </View>
  );
}

function ContactChip() {
  return (
    <View style={styles.chip}>
      <Svg width={42} height={32} viewBox="0 0 42 32" fill="none">
        <Rect width={42} height={32} rx={7} fill={colors.highlight} />
        <Path
          d="M14 0v32M28 0v32M0 11h14M0 21h14M28 11h14M28 21h14"
          stroke={colors.warning}
          strokeOpacity={0.5}
        />
      </Svg>
      <Nfc size={22} color={colors.textOnInverseSecondary} />
    </View>
  );
}

/** A picture of a card. Its proportions are fixed, so its text does not follow the system font. */
export default function CardFace({ card: { kind, status, last4, holderName } }) {
  const isFrozen = status === 'frozen';
  const { gradient, roadColor } = APPEARANCES[isFrozen ? 'frozen' : 'regular'];
  const labelParts = [
    `Cartão ${CARD_KIND_LABELS[kind].toLowerCase()}`,
    last4 && `final ${last4}`,
    isFrozen && 'bloqueado',
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.frame}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 1.1, y: 1.1 }}
        style={styles.face}
      >
        <Road color={roadColor} />
        <InverseSurfaceContext value>
          <Logo size={32} hasWordmark />
          {isFrozen && <Tag tone="info" icon={Snowflake} label="Bloqueado" />}
          {!isFrozen && kind === 'physical' && <ContactChip />}
          <View style={styles.holder}>
            <AppText variant="codeMedium" allowFontScaling={false}>
              •••• {last4 ?? '••••'}
            </AppText>
            <AppText variant="label" allowFontScaling={false} numberOfLines={1}>
              {holderName}
            </AppText>
          </View>
        </InverseSurfaceContext>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    aspectRatio: ASPECT_RATIO,
    alignSelf: 'center',
    marginVertical: spacing.xxs,
    borderRadius: radii.heroPanel,
    boxShadow: shadows.card,
  },
  face: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.gutter,
    borderRadius: radii.heroPanel,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInverse,
  },
  chip: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Keeps a long name off the road.
  holder: { maxWidth: '60%', gap: spacing.xs },
});
