import type { ScheduleItem } from '@guidetally/domain/agenda/daySchedule';
import { getCommitmentTitle } from '@guidetally/domain/agenda/entries';
import type { Day } from '@guidetally/domain/calendar';
import type { Commitment } from '@guidetally/domain/records/types';
import { View } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { IconLine } from '../../../shared/components/IconLine';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { Tappable } from '../../../shared/components/Tappable';
import { COMMITMENT_TYPE_DISPLAY } from '../../../shared/design/enumDisplay';
import { createThemedStyles, useColors } from '../../../shared/design/theme';
import { radius, sizes, spacing } from '../../../shared/design/tokens';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useOpenEditor } from '../../../shared/navigation/useOpenEditor';
import { describeOverlaps, describeTimeOnDay } from '../services/scheduleText';

interface CommitmentCardProps {
  commitment: Commitment;
  item: ScheduleItem;
  day: Day;
}

/** A slim grey row, or a solid banner when the commitment lasts all day. */
export function CommitmentCard({ commitment, item, day }: CommitmentCardProps) {
  const colors = useColors();
  const styles = useStyles();
  const format = useFormatter();
  const { openEntry } = useOpenEditor();
  const isOverlapping = item.overlaps.length > 0;
  const ink = commitment.allDay && !isOverlapping ? colors.onSolid : colors.text;

  return (
    <Tappable
      testID={commitment.allDay ? 'commitment-banner' : 'commitment-row'}
      onPress={() => openEntry(commitment)}
      style={[styles.row, commitment.allDay && styles.banner, isOverlapping && styles.overlapping]}
    >
      <AppIcon name={COMMITMENT_TYPE_DISPLAY[commitment.type].icon} color={ink} />
      <View style={styles.texts}>
        <WrapRow isSpread>
          <AppText variant="cardTitle" color={ink}>
            {getCommitmentTitle(commitment)}
          </AppText>
          <AppText variant="strong" color={ink}>
            {describeTimeOnDay(format, commitment, day)}
          </AppText>
        </WrapRow>
        <IconLine icon="alert-outline" text={describeOverlaps(item)} color={colors.error} />
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.line,
  },
  banner: { borderColor: colors.commitment, backgroundColor: colors.commitment },
  overlapping: { borderColor: colors.error, backgroundColor: colors.tones.error.tint },
  texts: { flex: 1, gap: spacing.xs },
}));
