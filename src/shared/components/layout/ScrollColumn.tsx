import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../design/tokens';
import { useContentStyle } from './useContentStyle';

interface ScrollColumnProps {
  children: ReactNode;
  hasAddButton?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A screen's scrolling column of cards. */
export function ScrollColumn({ children, hasAddButton, style }: ScrollColumnProps) {
  const contentStyle = useContentStyle(hasAddButton);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
