import { HeaderFigure } from '../../../shared/components/HeaderFigure';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { countPhotos } from '../services/photo.repository';

export function PhotoFigure() {
  return <HeaderFigure label="Photos" value={useLiveQuery(['photos'], countPhotos)} />;
}
