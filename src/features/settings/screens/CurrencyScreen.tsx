import { useState } from 'react';
import { AppIcon } from '../../../shared/components/AppIcon';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { CardList } from '../../../shared/components/layout/CardList';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { ListRow } from '../../../shared/components/ListRow';
import { useAskQuestion } from '../../../shared/components/overlay/DialogProvider';
import { SearchBox } from '../../../shared/components/SearchBox';
import { useColors } from '../../../shared/design/theme';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount, useSettings } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { searchCurrencies } from '../services/currencies';
import { saveSettings } from '../services/settings.service';

export function CurrencyScreen({ navigation }: ScreenProps<'Currency'>) {
  const colors = useColors();
  const account = useAccount();
  const currentCode = useSettings().currency;
  const askQuestion = useAskQuestion();
  const { runAction } = useAction();
  const [query, setQuery] = useState('');

  async function selectCurrency(code: string) {
    if (code !== currentCode) {
      const message = `Amounts are not converted: 100 ${currentCode} becomes 100 ${code}, in every tour.`;
      if (
        !(await askQuestion({ title: `Change to ${code}?`, message, answers: ['Change currency'] }))
      )
        return;
      await saveSettings(account, { currency: code });
    }
    navigation.goBack();
  }

  return (
    <Page
      title="Currency"
      headerContent={<SearchBox label="Search currencies" onChange={setQuery} />}
    >
      <CardList
        items={searchCurrencies(query, currentCode)}
        getKey={({ code }) => code}
        renderCard={({ code, currency }) => (
          <Panel isFlush>
            <ListRow
              title={`${code} · ${currency}`}
              trailing={code === currentCode && <AppIcon name="check" color={colors.primary} />}
              onPress={() => runAction(() => selectCurrency(code))}
            />
          </Panel>
        )}
        empty={
          <EmptyCard
            icon="magnify-close"
            message="No currency matches"
            hint="Try its code, its English name or its country."
          />
        }
      />
    </Page>
  );
}
