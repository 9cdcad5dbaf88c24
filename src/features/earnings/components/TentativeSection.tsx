import type { BookingStatus, Tour } from '@guidetally/domain/records/types';
import { View } from 'react-native';
import { ActionButton } from '../../../shared/components/ActionButton';
import { RowFooter } from '../../../shared/components/layout/RowFooter';
import { Section } from '../../../shared/components/layout/Section';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import { RecordRow } from '../../../shared/components/RecordRow';
import { editRecords, writeRecords } from '../../../shared/database/recordWriter';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount } from '../../../shared/hooks/useServices';
import { useOpenEditor } from '../../../shared/navigation/useOpenEditor';

interface TentativeSectionProps {
  tours: Tour[];
}

/** Asks about tentative tours whose time has passed, since no one owes for them until confirmed. */
export function TentativeSection({ tours }: TentativeSectionProps) {
  const account = useAccount();
  const showNotice = useShowNotice();
  const { runAction } = useAction();
  const { openEntry } = useOpenEditor();
  if (tours.length === 0) return null;

  const setBookingStatus = (tour: Tour, bookingStatus: BookingStatus) =>
    runAction(async () => {
      const undo = await writeRecords(account, (writer) =>
        editRecords(writer, 'tours', [tour.id], () => ({ bookingStatus })),
      );
      showNotice(`Tour ${bookingStatus}`, undo);
    });

  return (
    <Section label="Still tentative: did these take place?">
      {tours.map((tour) => (
        <View key={tour.id}>
          <RecordRow table="tours" record={tour} onPress={() => openEntry(tour)} />
          <RowFooter>
            <ActionButton label="Confirm" onPress={() => setBookingStatus(tour, 'confirmed')} />
            <ActionButton
              label="Cancel tour"
              variant="outlined"
              onPress={() => setBookingStatus(tour, 'cancelled')}
            />
          </RowFooter>
        </View>
      ))}
    </Section>
  );
}
