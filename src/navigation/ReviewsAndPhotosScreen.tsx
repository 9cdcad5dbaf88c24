import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoFigure, PhotoGallery, usePhotoImport } from '../features/photos';
import { ReviewFigures, ReviewList } from '../features/reviews';
import { HeaderSegments } from '../shared/components/HeaderSegments';
import { Page } from '../shared/components/layout/Page';

const TAB_CHOICES = [
  { value: 'reviews', label: 'Reviews' },
  { value: 'photos', label: 'Photos' },
] as const;

/** Joins two features under one header. A batch of photos goes on while Reviews is showing. */
export function ReviewsAndPhotosScreen() {
  const [tab, setTab] = useState<'reviews' | 'photos'>('reviews');
  const photoImport = usePhotoImport();
  return (
    <Page
      title="Reviews and photos"
      headerColor="purple"
      headerContent={
        <>
          <View style={styles.figures}>
            <ReviewFigures />
            <PhotoFigure />
          </View>
          <HeaderSegments
            choices={TAB_CHOICES}
            selected={tab}
            onSelect={setTab}
            headerColor="purple"
          />
        </>
      }
    >
      {tab === 'reviews' ? <ReviewList /> : <PhotoGallery photoImport={photoImport} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row' },
});
