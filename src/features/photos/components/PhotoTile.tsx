import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Tappable } from '../../../shared/components/Tappable';
import { spacing } from '../../../shared/design/tokens';
import { joinDetails } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { PhotoThumbnail } from '../../../shared/photos/PhotoThumbnail';
import type { PhotoItem } from '../services/photo.repository';
import { UploadBadge } from './UploadBadge';

interface PhotoTileProps extends PhotoItem {
  size: number;
}

export const PhotoTile = memo(function PhotoTile({ photo, tourTitle, file, size }: PhotoTileProps) {
  const navigation = useAppNavigation();
  const date = useFormatter().formatDay(photo.takenOn);
  return (
    <View style={{ width: size }}>
      <Tappable
        aria-label={joinDetails('Photo', date, tourTitle, photo.caption)}
        onPress={() => navigation.navigate('PhotoViewer', { id: photo.id })}
      >
        <PhotoThumbnail photo={photo} size={size} />
        <AppText variant="label" style={styles.date}>
          {date}
        </AppText>
        <AppText variant="caption" isMuted numberOfLines={1}>
          {tourTitle ?? 'No tour'}
        </AppText>
      </Tappable>
      <View style={styles.badge}>
        <UploadBadge uploadState={file?.uploadState} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  date: { marginTop: spacing.xs },
  badge: { position: 'absolute', top: spacing.xs, left: spacing.xs, maxWidth: '95%' },
});
