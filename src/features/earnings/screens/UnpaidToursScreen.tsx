import { useCallback } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { AppText } from '../../../shared/components/AppText';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { CardList } from '../../../shared/components/layout/CardList';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { WrapRow } from '../../../shared/components/layout/WrapRow';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import type { Reader } from '../../../shared/database/database';
import { useAction } from '../../../shared/hooks/useAction';
import { usePagedQuery } from '../../../shared/hooks/useLiveQuery';
import { useAccount, useFormatter } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { DebtAges } from '../components/DebtAges';
import { UnpaidTourCard } from '../components/UnpaidTourCard';
import { useOperatorDebt } from '../hooks/useOperatorDebt';
import { findUnpaidTours } from '../services/earnings.repository';
import { markTourPaid } from '../services/payment.service';

export function UnpaidToursScreen({ navigation, route }: ScreenProps<'UnpaidTours'>) {
  const { operatorId } = route.params;
  const account = useAccount();
  const showNotice = useShowNotice();
  const { formatAmount } = useFormatter();
  const { runAction } = useAction();
  const summary = useOperatorDebt(operatorId);
  const { rows: tours, loadMore } = usePagedQuery(
    ['tours'],
    useCallback(
      (reader: Reader, limit: number) => findUnpaidTours(reader, operatorId, limit),
      [operatorId],
    ),
  );

  const header = summary && (
    <Panel>
      <AppText variant="pageTitle">{summary.operatorName}</AppText>
      <WrapRow>
        <AppText variant="figureLarge">{formatAmount(summary.debt?.total ?? 0)}</AppText>
        <AppText isMuted>owed now</AppText>
      </WrapRow>
      {summary.debt && <DebtAges debt={summary.debt} />}
      <ActionButton
        label="Statement"
        icon="file-document-outline"
        variant="outlined"
        onPress={() => navigation.navigate('Statement', { operatorId })}
      />
    </Panel>
  );

  return (
    <Page title="Unpaid tours">
      <CardList
        hasAddButton
        items={summary && tours}
        header={header}
        getKey={({ id }) => id}
        onEndReached={loadMore}
        renderCard={(tour) => (
          <UnpaidTourCard
            tour={tour}
            onOpen={() => navigation.navigate('TourEditor', { id: tour.id })}
            onMarkPaid={() =>
              runAction(async () =>
                showNotice(`Marked paid: ${tour.title}`, await markTourPaid(account, tour.id)),
              )
            }
          />
        )}
        empty={
          <EmptyCard
            icon="check-circle-outline"
            message="No unpaid tours"
            hint="This operator is all paid up."
          />
        }
      />
      {tours && tours.length > 0 && (
        <BottomBar
          label="Record payment"
          icon="bank-transfer-in"
          onPress={() => navigation.navigate('RecordPayment', { operatorId })}
        />
      )}
    </Page>
  );
}
