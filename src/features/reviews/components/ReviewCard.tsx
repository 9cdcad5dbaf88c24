import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconAction } from '../../../shared/components/IconAction';
import { Panel } from '../../../shared/components/layout/Panel';
import { StatusPill } from '../../../shared/components/StatusPill';
import { Tappable } from '../../../shared/components/Tappable';
import { spacing } from '../../../shared/design/tokens';
import type { Formatter } from '../../../shared/format/formatter';
import { joinDetails } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useShareText } from '../../../shared/hooks/useShareText';
import { useAppNavigation } from '../../../shared/navigation/routes';
import type { ReviewItem } from '../services/review.repository';
import { Stars } from './Stars';

function buildShareText({ review, tourTitle }: ReviewItem, { formatDay }: Formatter): string {
  const stars = review.rating !== null && '★'.repeat(review.rating).padEnd(5, '☆');
  const attribution = joinDetails(
    review.reviewer,
    review.source,
    tourTitle,
    formatDay(review.date),
  );
  return [stars, review.text && `“${review.text}”`, attribution].filter(Boolean).join('\n');
}

export const ReviewCard = memo(function ReviewCard({ review, tourTitle }: ReviewItem) {
  const navigation = useAppNavigation();
  const format = useFormatter();
  const shareText = useShareText();
  return (
    <Panel isFlush testID="review-card">
      <Tappable
        onPress={() => navigation.navigate('ReviewEditor', { id: review.id })}
        style={styles.content}
      >
        <Stars rating={review.rating} />
        <AppText variant="cardTitle" style={styles.reviewer}>
          {review.reviewer || 'Anonymous'}
        </AppText>
        <AppText isMuted>{joinDetails(review.source, format.formatDay(review.date))}</AppText>
        {tourTitle !== undefined && <StatusPill tone="purple" label={tourTitle} />}
        {review.text !== '' && <AppText numberOfLines={12}>{review.text}</AppText>}
      </Tappable>
      <IconAction
        icon="share-variant-outline"
        label="Share review"
        style={styles.share}
        onPress={() => shareText(buildShareText({ review, tourTitle }, format))}
      />
    </Panel>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.lg },
  reviewer: { marginTop: spacing.xs },
  share: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
