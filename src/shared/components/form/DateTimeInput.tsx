import {
  buildWallClock,
  getDayPart,
  getTimePart,
  SUPPORTED_DAYS,
  toLocalInstant,
  toWallClock,
} from '@guidetally/domain/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { useColors } from '../../design/theme';
import { radius, sizes, spacing, typography } from '../../design/tokens';
import { useFormatter, usePorts, useSettings } from '../../hooks/useServices';
import { SelectButton } from './SelectButton';

/** A day without a clock change in any zone, so that every time of day exists on it. */
const NEUTRAL_DAY = '2021-01-14';

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. In a browser it is empty while the input is incomplete. */
  value: string;
  onChange: (value: string) => void;
}

/** Converts between wall-clock text and the `Date` that the phones' pickers use. */
function getPickerProps({ mode, value, onChange }: DateTimeInputProps) {
  const toNoon = (day: string) => toLocalInstant(buildWallClock(day, '12:00'));
  const getPart = mode === 'date' ? getDayPart : getTimePart;
  const onValueChange = (_event: unknown, picked: Date) => onChange(getPart(toWallClock(picked)));
  return mode === 'date'
    ? {
        mode,
        onValueChange,
        value: toNoon(value),
        minimumDate: toNoon(SUPPORTED_DAYS.from),
        maximumDate: toNoon(SUPPORTED_DAYS.to),
      }
    : { mode, onValueChange, value: toLocalInstant(buildWallClock(NEUTRAL_DAY, value)) };
}

function IosInput(props: DateTimeInputProps) {
  const colors = useColors();
  return (
    <DateTimePicker
      {...getPickerProps(props)}
      display="compact"
      accessibilityLabel={props.label}
      accentColor={colors.primary}
      style={styles.iosPicker}
    />
  );
}

function AndroidInput(props: DateTimeInputProps) {
  const { formatDay, formatClockTime } = useFormatter();
  const is24Hour = usePorts().locale.uses24HourClock ?? undefined;
  const firstDayOfWeek = useSettings().weekStart === 'mon' ? 1 : 0;
  const text =
    props.mode === 'date' ? formatDay(props.value, 'weekdayDate') : formatClockTime(props.value);
  const openPicker = () =>
    DateTimePickerAndroid.open({ ...getPickerProps(props), is24Hour, firstDayOfWeek });
  return <SelectButton label={props.label} text={text} onPress={openPicker} />;
}

function BrowserInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const colors = useColors();
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      {...(mode === 'date' && { min: SUPPORTED_DAYS.from, max: SUPPORTED_DAYS.to })}
      style={{
        ...typography.input,
        boxSizing: 'border-box',
        width: '100%',
        minHeight: sizes.touchTarget,
        paddingInline: spacing.md,
        border: 0,
        borderRadius: radius.card,
        background: colors.fill,
        color: colors.text,
      }}
    />
  );
}

/** The platform's own date or time picker. */
export function DateTimeInput(props: DateTimeInputProps) {
  if (Platform.OS === 'web') return <BrowserInput {...props} />;
  return Platform.OS === 'ios' ? <IosInput {...props} /> : <AndroidInput {...props} />;
}

const styles = StyleSheet.create({
  iosPicker: { alignSelf: 'flex-start', minHeight: sizes.touchTarget },
});
