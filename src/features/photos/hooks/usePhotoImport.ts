import { useState } from 'react';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import { formatCount } from '../../../shared/format/phrases';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount, usePorts } from '../../../shared/hooks/useServices';
import type { PickedImage } from '../../../shared/ports';
import { addPhoto } from '../services/photo.service';

type PhotoImportState =
  | { step: 'idle' }
  | { step: 'cameraDenied' }
  | { step: 'adding'; doneCount: number; totalCount: number }
  | { step: 'partlyFailed'; failedNames: string[] };

/** Adds photos from the camera or gallery one by one. A bad file does not stop the others. */
export function usePhotoImport() {
  const account = useAccount();
  const { camera } = usePorts();
  const showNotice = useShowNotice();
  const { runAction } = useAction('Couldn’t open the camera or gallery. Try again.');
  const [state, setState] = useState<PhotoImportState>({ step: 'idle' });

  async function addImages(images: PickedImage[] | 'denied') {
    if (images === 'denied') return setState({ step: 'cameraDenied' });
    const failedNames: string[] = [];
    for (const [doneCount, image] of images.entries()) {
      setState({ step: 'adding', doneCount, totalCount: images.length });
      await addPhoto(account, image).catch(() => failedNames.push(image.name));
    }
    setState(failedNames.length > 0 ? { step: 'partlyFailed', failedNames } : { step: 'idle' });
    const addedCount = images.length - failedNames.length;
    if (addedCount > 0) showNotice(`${formatCount(addedCount, 'photo')} added`);
  }

  return {
    state,
    takePhoto: () => runAction(() => camera.takePhoto().then(addImages)),
    pickFromGallery: () => runAction(() => camera.pickFromGallery().then(addImages)),
    dismissMessage: () => setState({ step: 'idle' }),
  };
}

export type PhotoImport = ReturnType<typeof usePhotoImport>;
