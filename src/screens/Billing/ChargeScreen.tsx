import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLoader } from '../../components/Billing/AccountLoader';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { FieldValues } from '../../components/Form/FieldValues';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { StackHeader } from '../../components/Shell/StackHeader';
import { useFormatter } from '../../contexts/RegionalContext';
import {
  buildServiceCharge,
  deriveChargeId,
  getDefaultParty,
  type ChargeValues,
} from '../../domain/billing/charges';
import { findChargeClaim } from '../../domain/billing/claims';
import { getServiceKey, listUnchargedServices } from '../../domain/billing/services';
import type { BillingAccount, Charge, Claim } from '../../domain/billing/types';
import { findActiveEpisode, findRecord, listRecords } from '../../domain/chart';
import { CHARGES, buildChargeSections } from '../../domain/collections/billing/ledger';
import { getFullName } from '../../domain/names';
import { useToday } from '../../hooks/useNow';
import { ROUTES, useAppNavigation, type ScreenProps } from '../../routes/types';
import { describeCharge } from '../../services/formatting/ledger';
import { SIZE } from '../../styles/theme';
import { ChargeFields } from './components/ChargeFields';
import { VoidSheet } from './components/VoidSheet';

export function ChargeScreen({ route }: ScreenProps<'Charge'>): ReactElement {
  const { t } = useTranslation();
  const { clientId, chargeId, serviceKey } = route.params;
  return (
    <AccountLoader clientId={clientId} screenTitle={t('billing.charge.name')}>
      {account => {
        const charge = findRecord(account.chart, 'charges', chargeId);
        const claim = charge && findChargeClaim(account.claims, charge.id);
        if (charge && (charge.voidedAt || claim?.content)) {
          return <LockedCharge account={account} charge={charge} claim={claim} />;
        }
        return (
          (charge || !chargeId) && (
            <ChargeForm account={account} charge={charge} serviceKey={serviceKey} />
          )
        );
      }}
    </AccountLoader>
  );
}

interface Props {
  account: BillingAccount;
  charge?: Charge;
}

function ChargeForm({
  account,
  charge,
  serviceKey,
}: Props & { serviceKey?: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { chart, setup } = account;
  const [isVoiding, setIsVoiding] = useState(false);
  const providers = setup.users.filter(
    user =>
      (user.roles.includes('provider') && !user.deactivatedAt) || user.id === charge?.providerId,
  );

  // Fixed at opening: once the charge is saved, its service is no longer unbilled.
  const [target] = useState((): { recordId?: string; defaults?: ChargeValues } => {
    if (charge) {
      return { recordId: charge.id };
    }
    const service = listUnchargedServices(account, formatter.settings.timezone).unbilled.find(
      candidate => getServiceKey(candidate) === serviceKey,
    );
    if (service) {
      const description = describeCharge(formatter, service);
      return {
        recordId: deriveChargeId(account, service),
        defaults: { description, ...buildServiceCharge(account, service) },
      };
    }
    const episode = findActiveEpisode(chart) ?? listRecords(chart, 'episodes').at(-1);
    const providerId = providers.length === 1 ? providers[0].id : null;
    return {
      defaults: {
        ...{ clientId: chart.client.id, episodeId: episode?.id, providerId, serviceDate: today },
        ...{ units: 1, placeOfService: '11', party: getDefaultParty(chart.client) },
      },
    };
  });
  const { sections, diagnosisSection } = buildChargeSections(providers);

  return (
    <RecordFormScreen
      collection="charges"
      {...target}
      title={t(charge ? 'billing.charge.name' : 'billing.charge.add')}
      subtitle={getFullName(chart.client)}
      sections={[...sections, diagnosisSection]}
      renderFields={form => <ChargeFields account={account} form={form} sections={sections} />}
      renderExtra={form =>
        charge &&
        !form.isReadOnly && (
          <>
            <Button
              label={t('billing.charge.void')}
              icon={Ban}
              variant="dangerText"
              onPress={() => setIsVoiding(true)}
            />
            {isVoiding && (
              <VoidSheet
                collection="charges"
                record={charge}
                name={describeCharge(formatter, charge)}
                onClose={() => setIsVoiding(false)}
              />
            )}
          </>
        )
      }
    />
  );
}

/** A voided charge, or one that a submitted claim holds. */
function LockedCharge({
  account,
  charge,
  claim,
}: Props & { charge: Charge; claim?: Claim }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { client } = account.chart;
  const claimButton = claim && (
    <Button
      label={t('billing.claim.open')}
      variant="text"
      onPress={() => navigation.popTo(ROUTES.claim, { clientId: client.id, claimId: claim.id })}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('billing.charge.name')} subtitle={getFullName(client)} />}
    >
      <ScrollContent maxWidth={SIZE.formWidth}>
        {charge.voidedAt ? (
          <Notice tone="warning" message={t('billing.charge.voided')} />
        ) : (
          <Notice message={t('billing.charge.onClaim')} action={claimButton} />
        )}
        <Card>
          <FieldValues fields={CHARGES.fields} record={charge} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
