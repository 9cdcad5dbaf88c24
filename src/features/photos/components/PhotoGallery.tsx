import { splitIntoChunks } from '@guidetally/domain/collections';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AddButton } from '../../../shared/components/AddButton';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { CardList } from '../../../shared/components/layout/CardList';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/overlay/Sheet';
import { sizes, spacing } from '../../../shared/design/tokens';
import { usePagedQuery } from '../../../shared/hooks/useLiveQuery';
import type { PhotoImport } from '../hooks/usePhotoImport';
import { findPhotoItems, PHOTO_ITEM_TABLES } from '../services/photo.repository';
import { PhotoImportStatus } from './PhotoImportStatus';
import { PhotoTile } from './PhotoTile';

const MIN_TILE_SIZE = 104;

interface PhotoGalleryProps {
  photoImport: PhotoImport;
}

/** The virtualised grid of thumbnails, and the ways to add to it. */
export function PhotoGallery({ photoImport }: PhotoGalleryProps) {
  const { width, fontScale } = useWindowDimensions();
  const { rows: items, loadMore } = usePagedQuery(PHOTO_ITEM_TABLES, findPhotoItems);
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  const gridWidth = Math.min(width, sizes.column) - 2 * spacing.lg;
  const columnCount = Math.max(2, Math.floor(gridWidth / (MIN_TILE_SIZE * fontScale)));
  const tileSize = Math.floor((gridWidth - (columnCount - 1) * spacing.sm) / columnCount);
  const openSourceSheet = () => setIsChoosingSource(true);

  function chooseSource(openSource: () => void) {
    setIsChoosingSource(false);
    openSource();
  }

  return (
    <>
      <CardList
        // A new key returns the list to its top, where a new message appears.
        key={String(photoImport.state.step === 'idle')}
        hasAddButton
        items={items && splitIntoChunks(items, columnCount)}
        getKey={([first]) => first?.photo.id ?? ''}
        header={
          photoImport.state.step !== 'idle' && <PhotoImportStatus photoImport={photoImport} />
        }
        renderCard={(row) => (
          <View style={styles.row}>
            {row.map((item) => (
              <PhotoTile key={item.photo.id} {...item} size={tileSize} />
            ))}
          </View>
        )}
        onEndReached={loadMore}
        empty={
          <EmptyCard
            icon="image-multiple-outline"
            message="No photos yet"
            hint="Keep a picture of each group that you guide."
            action={{ label: 'Add a photo', onPress: openSourceSheet }}
          />
        }
      />
      {photoImport.state.step !== 'adding' && (
        <AddButton label="Add" color="purple" onPress={openSourceSheet} />
      )}
      {isChoosingSource && (
        <Sheet title="Add photos" onDismiss={() => setIsChoosingSource(false)}>
          <ListRow
            icon="camera-outline"
            title="Camera"
            onPress={() => chooseSource(photoImport.takePhoto)}
          />
          <ListRow
            icon="image-multiple-outline"
            title="Gallery"
            onPress={() => chooseSource(photoImport.pickFromGallery)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
