import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { radius, spacing } from '../../design/tokens';
import { AppText } from '../AppText';
import { Panel } from './Panel';

interface SectionProps {
  label?: string;
  testID?: string;
  children: ReactNode;
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" aria-level={2} variant="strong" isMuted style={styles.label}>
      {children}
    </AppText>
  );
}

/** Free-form content as one row of a `Section`. */
export function SectionBlock({ children }: { children: ReactNode }) {
  return <View style={styles.block}>{children}</View>;
}

/** A card of rows with dividers between them, under a small label. */
export function Section({ label, testID, children }: SectionProps) {
  return (
    <View testID={testID} style={styles.section}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Panel isFlush style={styles.group}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  label: { marginTop: spacing.xs, paddingHorizontal: spacing.xs },
  group: { borderRadius: radius.group },
  block: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
