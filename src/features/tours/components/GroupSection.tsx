import { LIMITS } from '@guidetally/domain/limits';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ContactLinks } from '../../../shared/components/ContactLinks';
import { StepperField } from '../../../shared/components/form/StepperField';
import { TextField } from '../../../shared/components/form/TextField';
import { Section } from '../../../shared/components/layout/Section';
import { useLiveRecord } from '../../../shared/hooks/useLiveQuery';
import type { TourSectionProps } from '../hooks/useTourEditor';

const PARTICIPANT_RANGE = { min: 0, max: LIMITS.maxParticipants, step: 1 };

export function GroupSection({ editor }: TourSectionProps) {
  const { control } = editor.form;
  const [notes, operatorId] = useWatch({ control, name: ['notes', 'operatorId'] });
  const operator = useLiveRecord('operators', operatorId);
  return (
    <Section label="Group">
      <StepperField
        control={control}
        name="participants"
        label="Participants"
        icon="account-group-outline"
        noun="people"
        range={PARTICIPANT_RANGE}
      />
      <TextField
        control={control}
        name="meetingPoint"
        label="Meeting point"
        icon="map-marker-outline"
      />
      <View>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          icon="note-text-outline"
          input={{ multiline: true }}
        />
        <ContactLinks texts={[notes, operator?.contactNote]} />
      </View>
    </Section>
  );
}
