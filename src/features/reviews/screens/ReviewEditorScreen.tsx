import { reviewSchema } from '@guidetally/domain/records/schemas';
import type { ReviewFields } from '@guidetally/domain/records/types';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChoicePills } from '../../../shared/components/ChoicePills';
import { DateTimeField } from '../../../shared/components/form/DateTimeField';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import { createTextInput } from '../../../shared/components/form/inputSchemas';
import { RecordLoader, type EditedRecord } from '../../../shared/components/form/RecordLoader';
import { TextField } from '../../../shared/components/form/TextField';
import { fillFields, useSchemaForm } from '../../../shared/components/form/useSchemaForm';
import { Section } from '../../../shared/components/layout/Section';
import { deleteRecords, saveFormEdit, writeRecords } from '../../../shared/database/recordWriter';
import { TourLinkField } from '../../../shared/entries/TourLinkField';
import { useDeleteRecord } from '../../../shared/hooks/useDeleteRecord';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useToday } from '../../../shared/hooks/useNow';
import { useAccount } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { RatingField } from '../components/RatingField';
import { findFrequentSources } from '../services/review.repository';

const { shape } = reviewSchema;

const formSchema = z
  .object({
    rating: shape.rating.unwrap(),
    reviewer: createTextInput(shape.reviewer),
    source: createTextInput(shape.source),
    text: createTextInput(shape.text),
    date: shape.date,
    tourId: shape.tourId.unwrap(),
  })
  .refine(({ rating, reviewer, text }) => rating !== null || reviewer !== '' || text !== '', {
    path: ['text'],
    error: 'Enter the review, or choose a rating.',
  });

interface ReviewEditorProps extends EditedRecord<'reviews'> {
  tourId: string | null;
}

function ReviewEditor({ id, stored, tourId }: ReviewEditorProps) {
  const account = useAccount();
  const today = useToday();
  const original: ReviewFields = stored ?? {
    rating: null,
    reviewer: '',
    source: '',
    text: '',
    date: today,
    tourId,
  };
  const form = useSchemaForm(formSchema, original);
  const { control } = form;
  const source = useWatch({ control, name: 'source' });
  const earlierSources = useLiveQuery([], findFrequentSources) ?? [];
  const confirmAndDelete = useDeleteRecord(
    'review',
    'It stays in Recently deleted for 30 days.',
    (writer) => deleteRecords(writer, 'reviews', [id]),
  );

  async function saveReview(edited: ReviewFields) {
    await writeRecords(account, (writer) =>
      saveFormEdit(writer, 'reviews', { id, original, edited }),
    );
  }

  return (
    <EditorPage
      title={stored ? 'Edit review' : 'New review'}
      headerColor="purple"
      form={form}
      onSave={saveReview}
      onDelete={stored && confirmAndDelete}
    >
      <Section>
        <RatingField control={control} name="rating" onEdit={() => form.clearErrors('text')} />
        <TextField
          control={control}
          name="text"
          label="Review text"
          icon="format-quote-close-outline"
          input={{ multiline: true }}
        />
      </Section>
      <Section>
        <TextField
          control={control}
          name="reviewer"
          label="Reviewer"
          icon="account-outline"
          input={{ autoCapitalize: 'words' }}
        />
        <TextField
          control={control}
          name="source"
          label="Source"
          icon="web"
          input={{ placeholder: 'A website, an e-mail, in person' }}
        >
          {earlierSources.length > 0 && (
            <ChoicePills
              label="Used before"
              choices={earlierSources.map((value) => ({ value, label: value }))}
              selected={source}
              onSelect={(value) => fillFields(form, { source: value })}
            />
          )}
        </TextField>
        <DateTimeField control={control} name="date" mode="date" label="Date" />
        <TourLinkField control={control} name="tourId" />
      </Section>
    </EditorPage>
  );
}

export function ReviewEditorScreen({ route: { params } }: ScreenProps<'ReviewEditor'>) {
  return (
    <RecordLoader table="reviews" id={params?.id}>
      {(record) => <ReviewEditor {...record} tourId={params?.tourId ?? null} />}
    </RecordLoader>
  );
}
