import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';
import { InvalidRowsContext } from './useErrorScroll';

export interface FieldLabelProps {
  label: string;
  icon: IconName;
  hint?: string;
}

interface FieldRowProps extends FieldLabelProps {
  error?: string;
  children: ReactNode;
}

/** One row of a form: a leading icon, a visible label, the control, and its hint or error. */
export function FieldRow({ label, icon, hint, error, children }: FieldRowProps) {
  const colors = useColors();
  const rowRef = useRef<View>(null);
  const invalidRows = useContext(InvalidRowsContext);

  useEffect(() => {
    const row = rowRef.current;
    if (!error || !row) return;
    invalidRows?.add(row);
    return () => void invalidRows?.delete(row);
  }, [error, invalidRows]);

  return (
    <View ref={rowRef} collapsable={false} style={styles.row}>
      <View style={styles.labelLine}>
        <AppIcon name={icon} size={20} color={error ? colors.error : colors.primary} />
        <AppText variant="strong" isMuted>
          {label}
        </AppText>
      </View>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" color={colors.error}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText isMuted>{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
