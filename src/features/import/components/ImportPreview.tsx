import { toWallClock } from '@guidetally/domain/calendar';
import { useCallback, useState } from 'react';
import { AppText } from '../../../shared/components/AppText';
import { Callout } from '../../../shared/components/Callout';
import { CheckRow } from '../../../shared/components/form/CheckRow';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { Panel } from '../../../shared/components/layout/Panel';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { Section } from '../../../shared/components/layout/Section';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { ProgressCard } from '../../../shared/components/ProgressCard';
import { StatusPill } from '../../../shared/components/StatusPill';
import type { Reader } from '../../../shared/database/database';
import { formatCount, listFirstItems } from '../../../shared/format/phrases';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { usePorts } from '../../../shared/hooks/useServices';
import { OperatorSelect } from '../../../shared/operators/OperatorSelect';
import { planImport, type ImportPlan } from '../services/importPlan';
import type { ImportSource } from '../services/importSource';
import { DEFAULT_IMPORT_OPTIONS, type ImportOptions } from '../services/importTypes';
import { AmbiguitySection } from './AmbiguitySection';
import { ColumnSection } from './ColumnSection';
import { EventGroupSection } from './EventGroupSection';
import { PlanDetails } from './PlanDetails';

interface ImportPreviewProps {
  fileName: string;
  source: ImportSource;
  onConfirm: (plan: ImportPlan) => void;
  onCancel: () => void;
}

export function ImportPreview({ fileName, source, onConfirm, onCancel }: ImportPreviewProps) {
  const { getNow } = usePorts();
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const [failure, setFailure] = useState<string>();
  const plan = useLiveQuery(
    ['operators', 'templates'],
    useCallback(
      (reader: Reader) => planImport(reader, source, options, toWallClock(getNow())),
      [source, options, getNow],
    ),
  );
  if (!plan) return <ProgressCard title="Reading the file…" />;

  const { candidates, existing, problems, newOperators, unknownPaymentCount } = plan;
  const isStale = plan.options !== options;

  function changeOptions(changes: Partial<ImportOptions>) {
    setOptions({ ...options, ...changes });
    setFailure(undefined);
  }

  const confirmPlan = () => {
    if (isStale) return;
    if (plan.needsOperator) return setFailure('Choose the operator of these tours first.');
    if (candidates.length > 0) return onConfirm(plan);
    setFailure(
      existing.length + problems.length === 0 && plan.ambiguities.length > 0
        ? 'Answer the question above first.'
        : 'There is nothing new to add.',
    );
  };

  const optionProps = { options, onChange: changeOptions };
  return (
    <>
      <ScrollColumn>
        <Panel>
          <AppText variant="pageTitle">{fileName}</AppText>
          <WrapRow>
            <StatusPill tone="success" label={`${candidates.length} to add`} />
            <StatusPill tone="neutral" label={`${existing.length} already there`} />
            <StatusPill
              tone={problems.length > 0 ? 'error' : 'neutral'}
              label={`${problems.length} skipped`}
            />
          </WrapRow>
          {newOperators.size > 0 && (
            <AppText isMuted>
              {formatCount(newOperators.size, 'new operator')}:{' '}
              {listFirstItems(
                [...newOperators.values()].map(({ name }) => name),
                10,
              )}
            </AppText>
          )}
        </Panel>
        <AmbiguitySection ambiguities={plan.ambiguities} {...optionProps} />
        {plan.notes.map((note) => (
          <Callout key={note} tone="info" message={note} />
        ))}
        {(plan.needsOperator || options.operatorId !== null) && (
          <Section>
            <OperatorSelect
              label="Operator"
              hint="For tours that name none. They take its default pay unless they have their own."
              value={options.operatorId}
              onSelect={(operatorId) => changeOptions({ operatorId })}
            />
          </Section>
        )}
        {unknownPaymentCount > 0 && (
          <Section>
            <CheckRow
              role="switch"
              label="Past tours are already paid"
              isChecked={options.assumesPastPaid}
              onChange={(assumesPastPaid) => changeOptions({ assumesPastPaid })}
            >
              <AppText isMuted>
                For {formatCount(unknownPaymentCount, 'tour')} with no payment data. Switch off to
                count them as owed.
              </AppText>
            </CheckRow>
          </Section>
        )}
        {source.kind === 'calendar' && (
          <EventGroupSection groups={source.groups} {...optionProps} />
        )}
        <PlanDetails plan={plan} rowNoun={source.kind === 'calendar' ? 'Line' : 'Row'} />
        {source.kind === 'spreadsheet' && <ColumnSection source={source} {...optionProps} />}
      </ScrollColumn>
      <BottomBar
        label={isStale ? 'Checking…' : 'Add to agenda'}
        isBusy={isStale}
        failure={failure}
        onPress={confirmPlan}
        onCancel={onCancel}
      />
    </>
  );
}
