import type { PhotoSize } from '@guidetally/domain/photos';
import type { Photo } from '@guidetally/domain/records/types';
import { useEffect, useState } from 'react';
import { useAccount } from '../hooks/useServices';
import type { DisplayedFile } from '../ports';
import { coalesceRuns } from '../utils/async';
import { openPhoto } from './openPhoto';

/** Returns a displayable URI: undefined while loading, null while the file is out of reach. */
export function usePhotoUri({ id, remoteUrl }: Photo, size: PhotoSize): string | null | undefined {
  const account = useAccount();
  const [loaded, setLoaded] = useState<{ id: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    let file: DisplayedFile | null = null;
    const loadFile = coalesceRuns(async () => {
      if (file || !isCurrent) return;
      file = await openPhoto(account, { id, remoteUrl }, size).catch(() => null);
      if (isCurrent) setLoaded({ id, uri: file?.uri ?? null });
      else file?.release();
    });
    void loadFile();
    const unsubscribe = account.sync.subscribeToSuccess(() => void loadFile());
    return () => {
      isCurrent = false;
      unsubscribe();
      file?.release();
    };
  }, [account, id, remoteUrl, size]);

  return loaded?.id === id ? loaded.uri : undefined;
}
