import Check from 'lucide-react-native/icons/check';
import { Image, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import IconTile from '../../components/IconTile';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { useDevice } from '../../hooks/useDevice';
import { radii, spacing } from '../../theme/layout';
import { useLayoutMetrics } from '../../theme/useLayoutMetrics';
import { PHOTO_KINDS } from './photoKinds';

const THUMBNAIL_SIZE = 84;

/** Shows the photo `photoId`, or how to take it. */
export default function PhotoCard({ kind, photoId, error, onPress }) {
  const { photos } = useDevice();
  const { isLargeText } = useLayoutMetrics();
  const { title, icon, tip } = PHOTO_KINDS[kind];

  return (
    <Panel onPress={onPress} style={!isLargeText && styles.row}>
      {photoId ? (
        <Image aria-hidden source={{ uri: photos.getUri(photoId) }} style={styles.thumbnail} />
      ) : (
        <IconTile icon={icon} tone="accent" size={THUMBNAIL_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="detail">{photoId ? 'Toque para tirar outra' : tip}</AppText>
        {photoId && !error && <Tag tone="success" icon={Check} label="Foto pronta" />}
        <FieldError message={error} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.field },
  texts: { flexShrink: 1, gap: spacing.xs },
});
