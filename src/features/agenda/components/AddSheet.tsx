import type { Day } from '@guidetally/domain/calendar';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/overlay/Sheet';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';

const ADD_CHOICES = [
  { title: 'New tour', icon: 'flag-outline', route: 'TourEditor' },
  { title: 'From template', icon: 'content-copy', route: 'TemplatePicker' },
  { title: 'Commitment', icon: 'bed-outline', route: 'CommitmentEditor' },
] as const;

interface AddSheetProps {
  day: Day;
  onDismiss: () => void;
}

export function AddSheet({ day, onDismiss }: AddSheetProps) {
  const navigation = useAppNavigation();
  const { formatDay } = useFormatter();
  return (
    <Sheet title={formatDay(day, 'full')} onDismiss={onDismiss}>
      {ADD_CHOICES.map(({ route, ...row }) => (
        <ListRow
          key={route}
          {...row}
          onPress={() => {
            onDismiss();
            navigation.navigate(route, { day });
          }}
        />
      ))}
    </Sheet>
  );
}
