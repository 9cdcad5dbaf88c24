import type { Photo } from '@guidetally/domain/records/types';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { useColors } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { usePhotoUri } from '../../../shared/photos/usePhotoUri';

interface FullPhotoProps {
  photo: Photo;
}

/** Shows the thumbnail until the full-size file is on the device. */
export function FullPhoto({ photo }: FullPhotoProps) {
  const colors = useColors();
  const fullUri = usePhotoUri(photo, 'full');
  const thumbnailUri = usePhotoUri(photo, 'thumbnail');
  const uri = fullUri ?? thumbnailUri;
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image
          testID="full-photo"
          accessibilityLabel={photo.caption || 'Group photo'}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <AppText isCentered color={colors.onSolid}>
          This photo isn’t on this device yet. It appears once it is uploaded and you are online.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: spacing.xxl },
});
