import { StyleSheet } from 'react-native';
import { useColors } from '../design/theme';
import { spacing } from '../design/tokens';
import { ActionButton } from './ActionButton';
import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { Panel } from './layout/Panel';

interface EmptyCardProps {
  icon: IconName;
  message: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
}

/** What a list shows when it has nothing, with the next step. */
export function EmptyCard({ icon, message, hint, action }: EmptyCardProps) {
  const colors = useColors();
  return (
    <Panel style={styles.card}>
      <AppIcon name={icon} size={64} color={colors.outline} />
      <AppText variant="cardTitle" isCentered>
        {message}
      </AppText>
      {hint !== undefined && (
        <AppText isMuted isCentered>
          {hint}
        </AppText>
      )}
      {action && <ActionButton {...action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xxl },
});
