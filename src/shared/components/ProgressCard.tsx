import { ActivityIndicator } from 'react-native';
import { useColors } from '../design/theme';
import { AppText } from './AppText';
import { Panel } from './layout/Panel';
import { ScrollColumn } from './layout/ScrollColumn';
import { RatioBar } from './RatioBar';

interface ProgressCardProps {
  title: string;
  detail?: string;
  /** Without it, a spinner shows. */
  progress?: { part: number; whole: number };
}

/** Fills a screen while a long job runs. */
export function ProgressCard({ title, detail, progress }: ProgressCardProps) {
  const colors = useColors();
  return (
    <ScrollColumn>
      <Panel>
        {progress ? (
          <RatioBar label={title} {...progress} />
        ) : (
          <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
        )}
        <AppText variant="cardTitle" isCentered>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText isMuted isCentered>
            {detail}
          </AppText>
        )}
      </Panel>
    </ScrollColumn>
  );
}
