import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppIcon, type IconName } from '../shared/components/AppIcon';
import { AppText } from '../shared/components/AppText';
import { COLUMN_STYLE } from '../shared/components/layout/useContentStyle';
import { Tappable } from '../shared/components/Tappable';
import { createThemedStyles, useColors } from '../shared/design/theme';
import { sizes } from '../shared/design/tokens';
import type { MainTabParams } from '../shared/navigation/routes';

const TAB_DISPLAY: Record<
  keyof MainTabParams,
  { label: string; icon: IconName; activeIcon: IconName }
> = {
  Agenda: { label: 'Agenda', icon: 'calendar-month-outline', activeIcon: 'calendar-month' },
  Earnings: { label: 'Earnings', icon: 'wallet-outline', activeIcon: 'wallet' },
  ReviewsAndPhotos: {
    label: 'Reviews and photos',
    icon: 'star-box-multiple-outline',
    activeIcon: 'star-box-multiple',
  },
  Settings: { label: 'Settings', icon: 'cog-outline', activeIcon: 'cog' },
};

/** Sizes each tab by its label, so that "Reviews and photos" fits on a narrow phone. */
export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon, activeIcon } = TAB_DISPLAY[name as keyof MainTabParams];
          const isActive = index === state.index;
          const color = isActive ? colors.primary : colors.secondaryText;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, label.includes(' ') && styles.wrappingTab]}
            >
              <AppIcon name={isActive ? activeIcon : icon} size={24} color={color} />
              <AppText variant="label" isCentered isCompact color={color}>
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tabs: { ...COLUMN_STYLE, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.tabBar,
    paddingHorizontal: 2,
  },
  wrappingTab: { flexGrow: 0.25, flexShrink: 1 },
}));
