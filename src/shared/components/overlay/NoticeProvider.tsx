import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Undo } from '../../database/recordWriter';
import { radius, sizes, spacing } from '../../design/tokens';
import { describeFailure } from '../../format/describeFailure';
import { useRequiredContext } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { COLUMN_STYLE } from '../layout/useContentStyle';
import { Tappable } from '../Tappable';

/** Clears the tab bar and an editor's bottom bar. */
const BOTTOM_OFFSET = sizes.tabBar + spacing.md;
const DURATION_MS = 5000;
const UNDO_DURATION_MS = 10_000;

type ShowNotice = (message: string, undo?: Undo) => void;

const ShowNoticeContext = createContext<ShowNotice | null>(null);
const NoticeHeightContext = createContext(0);

export const useShowNotice = () => useRequiredContext(ShowNoticeContext, 'ShowNoticeContext');
/** Returns the height of the notice on screen, or 0. */
export const useNoticeHeight = () => useContext(NoticeHeightContext);

/** Shows one short message at a time, optionally with Undo. */
export function NoticeProvider({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [notice, setNotice] = useState<{ message: string; undo?: Undo } | null>(null);
  const [height, setHeight] = useState(0);
  const showNotice: ShowNotice = useCallback((message, undo) => setNotice({ message, undo }), []);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => setNotice(null), notice.undo ? UNDO_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  function runUndo() {
    setNotice(null);
    notice?.undo?.().then(
      () => showNotice('Undone'),
      (error: unknown) => showNotice(describeFailure(error, 'Couldn’t undo that.'), notice.undo),
    );
  }

  return (
    <ShowNoticeContext value={showNotice}>
      <NoticeHeightContext value={notice ? height : 0}>{children}</NoticeHeightContext>
      {notice && (
        <View
          onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          style={[styles.anchor, { bottom: BOTTOM_OFFSET + insets.bottom }]}
        >
          <View role="alert" style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
            <AppText color={colors.inverseOnSurface} style={styles.message}>
              {notice.message}
            </AppText>
            {notice.undo && (
              <Tappable onPress={runUndo} style={styles.undo}>
                <AppText variant="cardTitle" color={colors.inversePrimary}>
                  Undo
                </AppText>
              </Tappable>
            )}
          </View>
        </View>
      )}
    </ShowNoticeContext>
  );
}

const styles = StyleSheet.create({
  anchor: { ...COLUMN_STYLE, position: 'absolute', padding: spacing.sm, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', minHeight: sizes.button, borderRadius: radius.inset },
  message: {
    flex: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  undo: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
