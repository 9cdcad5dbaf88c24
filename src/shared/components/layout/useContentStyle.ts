import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../design/tokens';

/** Centres content in a wide window. */
export const COLUMN_STYLE = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' } as const;

export function useIsInTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** Returns the style of scrolling content, which ends clear of the home bar and the "+". */
export function useContentStyle(hasAddButton = false): ViewStyle {
  const insets = useSafeAreaInsets();
  const homeBarHeight = useIsInTabs() ? 0 : insets.bottom;
  const addButtonHeight = hasAddButton ? sizes.fab + spacing.lg : 0;
  return {
    ...COLUMN_STYLE,
    padding: spacing.lg,
    paddingBottom: spacing.lg + homeBarHeight + addButtonHeight,
  };
}
