import type { Photo } from '@guidetally/domain/records/types';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../shared/components/AppText';
import { IconAction, type IconActionProps } from '../../../shared/components/IconAction';
import { Page } from '../../../shared/components/layout/Page';
import { useAskQuestion } from '../../../shared/components/overlay/DialogProvider';
import { SwipePager } from '../../../shared/components/SwipePager';
import type { Reader } from '../../../shared/database/database';
import { deleteRecords, writeRecords } from '../../../shared/database/recordWriter';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { UserFacingError } from '../../../shared/format/describeFailure';
import { joinDetails } from '../../../shared/format/phrases';
import { useAction } from '../../../shared/hooks/useAction';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useAccount, useFormatter } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { openPhoto } from '../../../shared/photos/openPhoto';
import { getPhotoPath } from '../../../shared/photos/photoPaths';
import { FullPhoto } from '../components/FullPhoto';
import { UploadBadge } from '../components/UploadBadge';
import { findPhotoIds, findPhotoItem, PHOTO_ITEM_TABLES } from '../services/photo.repository';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { id, tourId } = route.params;
  const { onSolid } = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const askQuestion = useAskQuestion();
  const { formatDay } = useFormatter();
  const { runAction } = useAction();
  const findIds = useCallback((reader: Reader) => findPhotoIds(reader, tourId), [tourId]);
  const ids = useLiveQuery(['photos'], findIds) ?? [];
  const item = useLiveQuery(
    PHOTO_ITEM_TABLES,
    useCallback((reader: Reader) => findPhotoItem(reader, id), [id]),
  );
  const index = ids.indexOf(id);

  /** Wraps round at either end. */
  function showNeighbor(direction: -1 | 1) {
    const neighborId = ids[(index + direction + ids.length) % ids.length];
    if (neighborId) navigation.setParams({ id: neighborId });
  }

  async function sharePhoto(photo: Photo) {
    const file = await openPhoto(account, photo, 'full');
    if (!file) throw new UserFacingError('This photo isn’t on this device yet.');
    file.release();
    await account.photoFiles.shareFile(
      getPhotoPath(account.userId, photo.id, 'full'),
      `photo-${photo.takenOn}.jpg`,
    );
  }

  async function deletePhoto(photo: Photo) {
    const answer = await askQuestion({
      title: 'Delete this photo?',
      message: 'It goes from all your devices, and can’t be restored.',
      answers: ['Delete'],
      isDestructive: true,
    });
    if (!answer) return;
    await writeRecords(account, (writer) => deleteRecords(writer, 'photos', [photo.id]));
    navigation.goBack();
  }

  const actions: IconActionProps[] = item
    ? [
        {
          icon: 'pencil-outline',
          label: 'Edit details',
          onPress: () => navigation.navigate('PhotoEditor', { id }),
        },
        {
          icon: 'share-variant-outline',
          label: 'Share',
          onPress: () => runAction(() => sharePhoto(item.photo)),
        },
        {
          icon: 'trash-can-outline',
          label: 'Delete',
          onPress: () => runAction(() => deletePhoto(item.photo)),
        },
      ]
    : [];

  return (
    <Page
      title={index === -1 ? 'Photo' : `${index + 1} of ${ids.length}`}
      headerColor="black"
      actions={actions}
    >
      <View style={[styles.viewer, { paddingBottom: insets.bottom }]}>
        <SwipePager onStep={showNeighbor}>
          {item && <FullPhoto key={item.photo.id} photo={item.photo} />}
        </SwipePager>
        <View style={styles.footer}>
          {ids.length > 1 && (
            <IconAction
              icon="chevron-left"
              label="Previous photo"
              color={onSolid}
              onPress={() => showNeighbor(-1)}
            />
          )}
          <View style={styles.details}>
            {item === null && <AppText color={onSolid}>This photo was deleted.</AppText>}
            {item?.photo.caption ? (
              <AppText variant="cardTitle" isCentered isCompact color={onSolid}>
                {item.photo.caption}
              </AppText>
            ) : null}
            {item && (
              <AppText isCentered isCompact color={onSolid}>
                {joinDetails(
                  formatDay(item.photo.takenOn),
                  item.tourTitle,
                  item.file?.failureReason,
                )}
              </AppText>
            )}
            <UploadBadge uploadState={item?.file?.uploadState} />
          </View>
          {ids.length > 1 && (
            <IconAction
              icon="chevron-right"
              label="Next photo"
              color={onSolid}
              onPress={() => showNeighbor(1)}
            />
          )}
        </View>
      </View>
    </Page>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.headers.black },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
  details: { flex: 1, alignItems: 'center', gap: spacing.xs },
}));
