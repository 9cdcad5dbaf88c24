import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../design/theme';
import { radius, sizes, spacing } from '../../design/tokens';
import { AppText } from '../AppText';
import { IconAction } from '../IconAction';
import { COLUMN_STYLE } from '../layout/useContentStyle';
import { Overlay } from './Overlay';

const ENTRY_OFFSET = 48;
const ENTRY_DURATION_MS = 140;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Stays in place above the scrolling content. */
  header?: ReactNode;
  /** Stays in place below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel that rises from the bottom edge. It is open for as long as it is mounted. */
export function Sheet({ title, onDismiss, header, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(ENTRY_OFFSET));

  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset]);

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.sm, transform: [{ translateY: offset }] },
          ]}
        >
          <View style={styles.titleRow}>
            <AppText role="heading" variant="pageTitle">
              {title}
            </AppText>
            <IconAction icon="close" label="Close" onPress={onDismiss} />
          </View>
          {header}
          <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    ...COLUMN_STYLE,
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radius.group,
    borderTopRightRadius: radius.group,
    backgroundColor: colors.card,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
