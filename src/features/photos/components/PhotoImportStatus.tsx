import { ActionButton } from '../../../shared/components/ActionButton';
import { AppText } from '../../../shared/components/AppText';
import { Callout } from '../../../shared/components/Callout';
import { RatioBar } from '../../../shared/components/RatioBar';
import { listFirstItems } from '../../../shared/format/phrases';
import { usePorts } from '../../../shared/hooks/useServices';
import type { PhotoImport } from '../hooks/usePhotoImport';

interface PhotoImportStatusProps {
  photoImport: PhotoImport;
}

/** The progress of adding photos, or what went wrong with it. */
export function PhotoImportStatus({
  photoImport: { state, pickFromGallery, dismissMessage },
}: PhotoImportStatusProps) {
  const { openSystemSettings } = usePorts();
  switch (state.step) {
    case 'idle':
      return null;
    case 'adding':
      return (
        <Callout
          tone="purple"
          message={`Adding photo ${state.doneCount + 1} of ${state.totalCount}…`}
        >
          <RatioBar label="Photos added" part={state.doneCount} whole={state.totalCount} />
        </Callout>
      );
    case 'cameraDenied':
      return (
        <Callout
          tone="warning"
          message="Camera access is off – enable it in settings or pick from the gallery."
        >
          <ActionButton label="Pick from the gallery" onPress={pickFromGallery} />
          {openSystemSettings ? (
            <ActionButton
              label="Open settings"
              variant="outlined"
              onPress={() => void openSystemSettings()}
            />
          ) : (
            <AppText>
              In a browser, that setting is behind the icon at the start of the address bar.
            </AppText>
          )}
        </Callout>
      );
    case 'partlyFailed':
      return (
        <Callout
          tone="error"
          message={`Couldn’t add ${listFirstItems(state.failedNames)}: not a readable picture, or this device is full.`}
        >
          <ActionButton label="Dismiss" variant="outlined" onPress={dismissMessage} />
        </Callout>
      );
  }
}
