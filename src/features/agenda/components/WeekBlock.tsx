import type { ScheduleItem } from '@guidetally/domain/agenda/daySchedule';
import {
  getEntryTitle,
  isCancelled,
  isTentative,
  type Entry,
} from '@guidetally/domain/agenda/entries';
import { isTour } from '@guidetally/domain/records/types';
import { StyleSheet, type ViewStyle } from 'react-native';
import { AppIcon } from '../../../shared/components/AppIcon';
import { AppText } from '../../../shared/components/AppText';
import { Tappable } from '../../../shared/components/Tappable';
import { COMMITMENT_TYPE_DISPLAY } from '../../../shared/design/enumDisplay';
import { useColors } from '../../../shared/design/theme';
import { spacing, typography, type Colors } from '../../../shared/design/tokens';
import { describeEntryTime, joinDetails } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useOpenEditor } from '../../../shared/navigation/useOpenEditor';
import { describeOverlaps } from '../services/scheduleText';

const MIN_WIDTH_FOR_TITLE = 30;
/** Below this width each word gets its own line, so that none is broken in the middle. */
const MIN_WIDTH_FOR_WRAPPING = 80;

interface WeekBlockProps {
  item: ScheduleItem;
  frame: Pick<ViewStyle, 'position' | 'top' | 'left'> & { width: number; height: number };
}

function getBlockColors(entry: Entry, colors: Colors) {
  const color = isTour(entry) ? entry.color : colors.commitment;
  if (isCancelled(entry))
    return { ink: colors.secondaryText, backgroundColor: colors.fill, borderColor: colors.line };
  if (isTentative(entry))
    return { ink: colors.text, backgroundColor: colors.card, borderColor: color };
  return { ink: colors.onSolid, backgroundColor: color, borderColor: color };
}

export function WeekBlock({ item, frame }: WeekBlockProps) {
  const colors = useColors();
  const format = useFormatter();
  const { openEntry } = useOpenEditor();
  const { entry, overlaps } = item;
  const { ink, ...surface } = getBlockColors(entry, colors);
  const title = getEntryTitle(entry);

  const typeIcon = isTour(entry) ? undefined : COMMITMENT_TYPE_DISPLAY[entry.type].icon;
  const icon = overlaps.length > 0 ? 'alert' : typeIcon;
  const lineCount =
    Math.floor((frame.height - spacing.xs) / typography.label.lineHeight) - (icon ? 1 : 0);
  const canWrap = frame.width >= MIN_WIDTH_FOR_WRAPPING;
  const paragraphs =
    frame.width < MIN_WIDTH_FOR_TITLE
      ? []
      : (canWrap ? [title] : title.split(/\s+/)).slice(0, lineCount);
  const status = isTour(entry) && entry.bookingStatus !== 'confirmed' && entry.bookingStatus;

  return (
    <Tappable
      testID="week-block"
      aria-label={joinDetails(
        title,
        describeEntryTime(format, entry),
        status,
        describeOverlaps(item),
      )}
      onPress={() => openEntry(entry)}
      style={[
        styles.block,
        frame,
        surface,
        isTentative(entry) && styles.tentative,
        overlaps.length > 0 && { borderColor: colors.error },
      ]}
    >
      {icon && <AppIcon name={icon} size={14} color={ink} />}
      {paragraphs.map((text, index) => (
        <AppText
          key={index}
          variant="label"
          color={ink}
          allowFontScaling={false}
          isStruck={isCancelled(entry)}
          numberOfLines={canWrap ? lineCount : 1}
        >
          {text}
        </AppText>
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  block: { overflow: 'hidden', borderRadius: spacing.xs, borderWidth: 2 },
  tentative: { borderStyle: 'dashed' },
});
