import type { Photo } from '@guidetally/domain/records/types';
import { Image, StyleSheet, View } from 'react-native';
import { AppIcon } from '../components/AppIcon';
import { useColors } from '../design/theme';
import { radius } from '../design/tokens';
import { usePhotoUri } from './usePhotoUri';

interface PhotoThumbnailProps {
  photo: Photo;
  size: number;
}

export function PhotoThumbnail({ photo, size }: PhotoThumbnailProps) {
  const colors = useColors();
  const uri = usePhotoUri(photo, 'thumbnail');
  return (
    <View style={[styles.square, { width: size, height: size, backgroundColor: colors.line }]}>
      {uri ? (
        <Image testID="photo-thumbnail" source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <AppIcon name={uri === null ? 'cloud-off-outline' : 'image-outline'} size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.inset,
  },
});
