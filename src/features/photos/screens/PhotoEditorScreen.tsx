import { photoSchema } from '@guidetally/domain/records/schemas';
import type { Photo } from '@guidetally/domain/records/types';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { DateTimeField } from '../../../shared/components/form/DateTimeField';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import { createTextInput } from '../../../shared/components/form/inputSchemas';
import { RecordLoader } from '../../../shared/components/form/RecordLoader';
import { TextField } from '../../../shared/components/form/TextField';
import { useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { saveFormEdit, writeRecords } from '../../../shared/database/recordWriter';
import { TourLinkField } from '../../../shared/entries/TourLinkField';
import { useAccount } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { PhotoThumbnail } from '../../../shared/photos/PhotoThumbnail';

const { shape } = photoSchema;
const formSchema = z.object({
  caption: createTextInput(shape.caption),
  takenOn: shape.takenOn,
  tourId: shape.tourId.unwrap(),
});

function PhotoEditor({ photo }: { photo: Photo }) {
  const account = useAccount();
  const form = useSchemaForm(formSchema, photo);
  const { control } = form;

  async function savePhoto(details: z.output<typeof formSchema>) {
    const edited = { ...details, remoteUrl: photo.remoteUrl };
    await writeRecords(account, (writer) =>
      saveFormEdit(writer, 'photos', { id: photo.id, original: photo, edited }),
    );
  }

  return (
    <EditorPage title="Photo details" headerColor="purple" form={form} onSave={savePhoto}>
      <View style={styles.preview}>
        <PhotoThumbnail photo={photo} size={160} />
      </View>
      <Section>
        <TextField control={control} name="caption" label="Caption" icon="pencil-outline" />
        <DateTimeField control={control} name="takenOn" mode="date" label="Date" />
        <TourLinkField control={control} name="tourId" />
      </Section>
    </EditorPage>
  );
}

export function PhotoEditorScreen({ route }: ScreenProps<'PhotoEditor'>) {
  return (
    <RecordLoader table="photos" id={route.params.id}>
      {({ stored }) => stored && <PhotoEditor photo={stored} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
