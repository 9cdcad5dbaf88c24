import { useCallback } from 'react';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { ListRow } from '../../../shared/components/ListRow';
import { RecordRow } from '../../../shared/components/RecordRow';
import { Tappable } from '../../../shared/components/Tappable';
import type { Reader } from '../../../shared/database/database';
import { selectRecords } from '../../../shared/database/record.repository';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { PhotoThumbnail } from '../../../shared/photos/PhotoThumbnail';

const THUMBNAIL_SIZE = 76;
const LINKED_TO_TOUR = 'WHERE tourId = ? AND deleted = 0 ORDER BY date DESC';

interface LinkedMediaSectionProps {
  tourId: string;
}

/** The reviews and photos that are linked to a tour. */
export function LinkedMediaSection({ tourId }: LinkedMediaSectionProps) {
  const navigation = useAppNavigation();
  const findLinkedMedia = useCallback(
    (reader: Reader) =>
      Promise.all([
        selectRecords(reader, 'reviews', LINKED_TO_TOUR, [tourId]),
        selectRecords(reader, 'photos', LINKED_TO_TOUR, [tourId]),
      ]),
    [tourId],
  );
  const [reviews = [], photos = []] = useLiveQuery(['reviews', 'photos'], findLinkedMedia) ?? [];

  return (
    <Section label="Reviews and photos">
      {photos.length > 0 && (
        <SectionBlock>
          <WrapRow>
            {photos.map((photo, index) => (
              <Tappable
                key={photo.id}
                aria-label={photo.caption || `Photo ${index + 1}`}
                onPress={() => navigation.navigate('PhotoViewer', { id: photo.id, tourId })}
              >
                <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
              </Tappable>
            ))}
          </WrapRow>
        </SectionBlock>
      )}
      {reviews.map((review) => (
        <RecordRow
          key={review.id}
          table="reviews"
          record={review}
          onPress={() => navigation.navigate('ReviewEditor', { id: review.id })}
        />
      ))}
      <ListRow
        icon="star-plus-outline"
        title="Add review"
        onPress={() => navigation.navigate('ReviewEditor', { tourId })}
      />
    </Section>
  );
}
