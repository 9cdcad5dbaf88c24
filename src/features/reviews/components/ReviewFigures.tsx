import { HeaderFigure } from '../../../shared/components/HeaderFigure';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { usePorts } from '../../../shared/hooks/useServices';
import { findReviewFigures } from '../services/review.repository';

export function ReviewFigures() {
  const { decimalSeparator } = usePorts().locale;
  const figures = useLiveQuery(['reviews'], findReviewFigures);
  return (
    <>
      <HeaderFigure
        label="Average rating"
        value={figures?.average?.toFixed(1).replace('.', decimalSeparator) ?? '–'}
      />
      <HeaderFigure label="Reviews" value={figures?.count} />
    </>
  );
}
