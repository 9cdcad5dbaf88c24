import { useWatch } from 'react-hook-form';
import { DateTimeField } from '../../../shared/components/form/DateTimeField';
import { DurationField } from '../../../shared/components/form/DurationField';
import { FieldPair } from '../../../shared/components/form/FieldPair';
import type { EditedRecord } from '../../../shared/components/form/RecordLoader';
import { Section } from '../../../shared/components/layout/Section';
import { OverlapWarning } from '../../../shared/entries/OverlapWarning';
import { RepeatSection } from '../../../shared/entries/RepeatSection';
import { useLivePay, useLiveTiming, type TourSectionProps } from '../hooks/useTourEditor';

interface WhenSectionProps extends TourSectionProps {
  record: EditedRecord<'tours'>;
}

export function WhenSection({ editor, record }: WhenSectionProps) {
  const { control } = editor.form;
  const timing = useLiveTiming(editor);
  const pay = useLivePay(editor);
  const repeat = useWatch({ control, name: 'repeat' });
  return (
    <>
      <Section label="When">
        <FieldPair>
          <DateTimeField control={control} name="date" mode="date" label="Date" />
          <DateTimeField control={control} name="meetingTime" mode="time" label="Meeting time" />
        </FieldPair>
        <DurationField control={control} name="durationMin" />
      </Section>
      {timing && repeat.mode === 'once' && <OverlapWarning entryId={record.id} timing={timing} />}
      {!record.stored && (
        <RepeatSection
          control={control}
          name="repeat"
          timing={timing}
          payPerEntry={pay?.payAmount}
        />
      )}
    </>
  );
}
