import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLoader } from '../../components/Billing/AccountLoader';
import { ClaimRow } from '../../components/Billing/ClaimRow';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { DividedList } from '../../components/common/ListRow';
import { ScrollContent } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useFormatter } from '../../contexts/RegionalContext';
import { sumAmounts } from '../../domain/billing/claimContent';
import { getClaimContent } from '../../domain/billing/claims';
import { calculateBalance, listLedgerEntries } from '../../domain/billing/ledger';
import type { BillingAccount } from '../../domain/billing/types';
import type { Chart } from '../../domain/chart';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { LedgerCard } from './components/LedgerCard';
import { PaymentSheet } from './components/PaymentSheet';
import { UnbilledCard } from './components/UnbilledCard';

export function BillingTab({ chart }: { chart: Chart }): ReactElement {
  return (
    <AccountLoader clientId={chart.client.id}>
      {account => <Account account={account} />}
    </AccountLoader>
  );
}

function Account({ account }: { account: BillingAccount }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [isPaying, setIsPaying] = useState(false);
  const { chart, claims } = account;
  const entries = listLedgerEntries(chart, formatter.settings.timezone);
  const balance = calculateBalance(entries);
  const parties = (['client', 'insurer'] as const).filter(
    party => party === 'client' || chart.client.payer === 'insurance' || balance.insurer !== 0,
  );

  return (
    <ScrollContent>
      <Card>
        <Row gap="md" wrap>
          <Row gap="xl" wrap basis={220}>
            {parties.map(party => (
              <Column key={party} accessible testID={`balance-${party}`}>
                <Text variant="title">{formatter.formatMoney(Math.abs(balance[party]))}</Text>
                <Text variant="label" color="textSecondary">
                  {t(`billing.${balance[party] < 0 ? 'credits' : 'balances'}.${party}`)}
                </Text>
              </Column>
            ))}
          </Row>
          <Row gap="sm" wrap basis={280}>
            <Button
              label={t('billing.charge.add')}
              icon={Plus}
              variant="secondary"
              onPress={() => navigation.navigate(ROUTES.charge, { clientId: chart.client.id })}
              grow
            />
            <Button
              label={t('billing.payment.add')}
              icon={Plus}
              variant="secondary"
              onPress={() => setIsPaying(true)}
              grow
            />
          </Row>
        </Row>
      </Card>
      <UnbilledCard account={account} />
      {claims.length > 0 && (
        <Card title={t('billing.views.claims')} gap="none">
          <DividedList>
            {[...claims].reverse().map(claim => (
              <ClaimRow
                key={claim.id}
                claim={claim}
                cents={sumAmounts(getClaimContent(account, claim).lines)}
                onPress={() =>
                  navigation.navigate(ROUTES.claim, { clientId: claim.clientId, claimId: claim.id })
                }
              />
            ))}
          </DividedList>
        </Card>
      )}
      <LedgerCard client={chart.client} entries={entries} />
      {isPaying && (
        <PaymentSheet client={chart.client} balance={balance} onClose={() => setIsPaying(false)} />
      )}
    </ScrollContent>
  );
}
