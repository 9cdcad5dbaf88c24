import { useState } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { Callout } from '../../../shared/components/Callout';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { Page } from '../../../shared/components/layout/Page';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import { ProgressCard } from '../../../shared/components/ProgressCard';
import { describeFailure } from '../../../shared/format/describeFailure';
import { formatCount } from '../../../shared/format/phrases';
import { useAction } from '../../../shared/hooks/useAction';
import { useToday } from '../../../shared/hooks/useNow';
import { useAccount, usePorts } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ImportPreview } from '../components/ImportPreview';
import { applyImport, type ImportResult } from '../services/applyImport';
import type { ImportPlan } from '../services/importPlan';
import { readImportSource, type ImportSource } from '../services/importSource';

type ImportState =
  | { step: 'choosing'; failure?: string }
  | { step: 'reading' }
  | { step: 'previewing'; fileName: string; source: ImportSource }
  | { step: 'adding'; part: number; whole: number }
  | ({ step: 'done' } & ImportResult);

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const account = useAccount();
  const { documents } = usePorts();
  const today = useToday();
  const showNotice = useShowNotice();
  const { runAction, isRunning } = useAction();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });

  function runStep(work: () => Promise<void>, failureMessage: string) {
    runAction(() =>
      work().catch((error: unknown) =>
        setState({ step: 'choosing', failure: describeFailure(error, failureMessage) }),
      ),
    );
  }

  const chooseFile = () =>
    runStep(async () => {
      const file = await documents.pickFile();
      if (!file) return;
      setState({ step: 'reading' });
      setState({
        step: 'previewing',
        fileName: file.name,
        source: await readImportSource(file, today),
      });
    }, 'Couldn’t open that file.');

  const addToAgenda = (plan: ImportPlan) =>
    runStep(async () => {
      const showProgress = (part: number) =>
        setState({ step: 'adding', part, whole: plan.candidates.length });
      showProgress(0);
      setState({ step: 'done', ...(await applyImport(account, plan, showProgress)) });
    }, 'The import failed, and nothing was added. Check this device’s free space.');

  const undoImport = ({ undo }: ImportResult) =>
    runAction(async () => {
      await undo();
      setState({ step: 'choosing' });
      showNotice('Import undone');
    });

  return (
    <Page title="Import">
      {state.step === 'choosing' && (
        <ScrollColumn>
          {state.failure !== undefined && <Callout tone="error" message={state.failure} />}
          <EmptyCard
            icon="tray-arrow-down"
            message="Bring in a calendar or spreadsheet"
            hint="An .ics, .csv or .tsv file of up to 20 MB. You see a preview before anything is added."
            action={{ label: 'Choose file', onPress: chooseFile }}
          />
        </ScrollColumn>
      )}
      {state.step === 'reading' && <ProgressCard title="Reading the file…" />}
      {state.step === 'previewing' && (
        <ImportPreview
          {...state}
          onConfirm={addToAgenda}
          onCancel={() => setState({ step: 'choosing' })}
        />
      )}
      {state.step === 'adding' && (
        <ProgressCard
          title="Adding to your agenda…"
          detail={`${state.part} of ${state.whole}`}
          progress={{ part: state.part, whole: state.whole }}
        />
      )}
      {state.step === 'done' && (
        <ScrollColumn>
          <EmptyCard
            icon="check-circle-outline"
            message={`${formatCount(state.addedCount, 'entry', 'entries')} added`}
            action={{
              label: 'Open agenda',
              onPress: () => navigation.popTo('Main', { screen: 'Agenda' }),
            }}
          />
          <ActionButton
            label="Undo"
            icon="undo"
            variant="outlined"
            isBusy={isRunning}
            onPress={() => undoImport(state)}
          />
        </ScrollColumn>
      )}
    </Page>
  );
}
