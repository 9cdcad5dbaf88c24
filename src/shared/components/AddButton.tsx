import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../design/theme';
import { radius, sizes, spacing, type HeaderColor } from '../design/tokens';
import { IconAction } from './IconAction';
import { useIsInTabs } from './layout/useContentStyle';
import { useNoticeHeight } from './overlay/NoticeProvider';

interface AddButtonProps {
  label: string;
  onPress: () => void;
  color?: HeaderColor;
}

/** The floating "+". It rises above a notice, so that neither covers the other. */
export function AddButton({ label, onPress, color = 'green' }: AddButtonProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const noticeHeight = useNoticeHeight();
  const bottom = spacing.lg + (useIsInTabs() ? noticeHeight : insets.bottom);
  return (
    <Surface
      elevation={3}
      style={[
        styles.surface,
        { bottom, right: spacing.lg + insets.right, backgroundColor: colors.headers[color] },
      ]}
    >
      <IconAction
        icon="plus"
        label={label}
        color={colors.onSolid}
        onPress={onPress}
        style={styles.button}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', borderRadius: radius.full },
  button: { width: sizes.fab, height: sizes.fab },
});
