import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useColors } from '../../design/theme';
import { sizes, spacing, type HeaderColor } from '../../design/tokens';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { IconAction, type IconActionProps } from '../IconAction';
import { SyncBanner } from './SyncBanner';
import { COLUMN_STYLE, useIsInTabs } from './useContentStyle';

export interface PageProps {
  title: string;
  headerColor?: HeaderColor;
  actions?: IconActionProps[];
  /** Continues the header's colour below the title. */
  headerContent?: ReactNode;
  children?: ReactNode;
}

/** A screen's frame: its header, and content that stays above the keyboard. */
export function Page({
  title,
  headerColor = 'green',
  actions = [],
  headerContent,
  children,
}: PageProps) {
  const colors = useColors();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const isInTabs = useIsInTabs();
  const hasBackButton = !isInTabs && navigation.canGoBack();
  const sideInsets = { paddingLeft: left, paddingRight: right };

  // Android draws edge to edge and so does not resize for the keyboard: both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        role="banner"
        style={[sideInsets, { paddingTop: top, backgroundColor: colors.headers[headerColor] }]}
      >
        <View style={COLUMN_STYLE}>
          <View style={styles.titleRow}>
            {hasBackButton && (
              <IconAction
                icon="arrow-left"
                label="Back"
                color={colors.onSolid}
                onPress={() => navigation.goBack()}
              />
            )}
            <AppText
              role="heading"
              variant="pageTitle"
              isCompact
              color={colors.onSolid}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions.map((action) => (
              <IconAction key={action.label} color={colors.onSolid} {...action} />
            ))}
          </View>
          {headerContent}
        </View>
      </View>
      <View role="main" style={[styles.content, sideInsets]}>
        {isInTabs && <SyncBanner />}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingHorizontal: spacing.md },
  content: { flex: 1 },
}));
