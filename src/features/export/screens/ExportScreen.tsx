import { ActionButton } from '../../../shared/components/ActionButton';
import { AppText } from '../../../shared/components/AppText';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import type { Database } from '../../../shared/database/database';
import { useAction } from '../../../shared/hooks/useAction';
import { useToday } from '../../../shared/hooks/useNow';
import { useAccount, usePorts } from '../../../shared/hooks/useServices';
import { buildCalendarExport } from '../services/calendarExport';
import { buildRecordExport } from '../services/recordExport';

interface ExportCardProps {
  title: string;
  description: string;
  extension: string;
  mimeType: string;
  buildText: (database: Database, now: Date) => Promise<string>;
}

function ExportCard({ title, description, extension, mimeType, buildText }: ExportCardProps) {
  const { database } = useAccount();
  const { documents, getNow } = usePorts();
  const name = `guidetally-${useToday()}.${extension}`;
  const { runAction, isRunning } = useAction('Couldn’t export the file. Try again.');
  const exportFile = async () =>
    documents.shareFile({ name, mimeType, text: await buildText(database, getNow()) });
  return (
    <Panel>
      <AppText variant="pageTitle">{title}</AppText>
      <AppText isMuted>{description}</AppText>
      <ActionButton
        label={`Export .${extension}`}
        icon="tray-arrow-up"
        isBusy={isRunning}
        onPress={() => runAction(exportFile)}
      />
    </Panel>
  );
}

export function ExportScreen() {
  return (
    <Page title="Export">
      <ScrollColumn>
        <ExportCard
          title="Your agenda"
          description="Every tour and commitment with its notes, for any calendar app. It holds no pay."
          extension="ics"
          mimeType="text/calendar"
          buildText={buildCalendarExport}
        />
        <ExportCard
          title="All your records"
          description="Tours with their pay, operators, templates, commitments, reviews, photo details and settings. Photo files are shared from the gallery."
          extension="json"
          mimeType="application/json"
          buildText={buildRecordExport}
        />
        <AppText isMuted>
          A spreadsheet for your accountant is under Earnings, for any month or year.
        </AppText>
      </ScrollColumn>
    </Page>
  );
}
