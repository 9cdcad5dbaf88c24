import { AddButton } from '../../../shared/components/AddButton';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { CardList } from '../../../shared/components/layout/CardList';
import { usePagedQuery } from '../../../shared/hooks/useLiveQuery';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { findReviewItems } from '../services/review.repository';
import { ReviewCard } from './ReviewCard';

export function ReviewList() {
  const navigation = useAppNavigation();
  const { rows, loadMore } = usePagedQuery(['reviews', 'tours'], findReviewItems);
  const openNewReview = () => navigation.navigate('ReviewEditor');
  return (
    <>
      <CardList
        hasAddButton
        items={rows}
        getKey={({ review }) => review.id}
        renderCard={(item) => <ReviewCard {...item} />}
        onEndReached={loadMore}
        empty={
          <EmptyCard
            icon="star-outline"
            message="No reviews yet"
            hint="Keep what clients say about you, wherever they said it."
            action={{ label: 'Add review', onPress: openNewReview }}
          />
        }
      />
      {rows && rows.length > 0 && (
        <AddButton label="Add review" color="purple" onPress={openNewReview} />
      )}
    </>
  );
}
