import { ScrollView } from 'react-native';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';
import { EmptyCard } from './EmptyCard';
import { COLUMN_STYLE } from './layout/useContentStyle';

interface FailureScreenProps {
  message: string;
  hint: string;
  onRetry: () => void;
}

/** Replaces the whole app when it cannot go on. */
export function FailureScreen({ message, hint, onRetry }: FailureScreenProps) {
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <EmptyCard
        icon="alert-circle-outline"
        message={message}
        hint={hint}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.headers.green },
  content: { ...COLUMN_STYLE, flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
