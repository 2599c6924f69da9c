import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AccountLoader } from '../../components/Billing/AccountLoader';
import { ClaimStateChip } from '../../components/Billing/ClaimRow';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Column, Row } from '../../components/common/Layout';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { Screen, ScrollContent } from '../../components/common/Screen';
import { StackHeader } from '../../components/Shell/StackHeader';
import { getClaimContent, getClaimState } from '../../domain/billing/claims';
import { getClaimNumber, type BillingAccount, type Claim } from '../../domain/billing/types';
import { getFullName } from '../../domain/names';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { ROUTES, useAppNavigation, type ScreenProps } from '../../routes/types';
import { ClaimEditor, type ClaimEditorTarget } from './components/ClaimEditor';
import { ClaimLinesCard } from './components/ClaimLinesCard';
import { ClaimNotices } from './components/ClaimNotices';
import { ClaimProblemsCard } from './components/ClaimProblemsCard';
import { ClaimSummaryCard } from './components/ClaimSummaryCard';
import { useClaimActions, type ClaimCallbacks } from './useClaimActions';

export function ClaimScreen({ route }: ScreenProps<'Claim'>): ReactElement {
  const navigation = useAppNavigation();
  const closeScreen = useCloseScreen();
  const { clientId, claimId } = route.params;
  return (
    <ClaimView
      clientId={clientId}
      claimId={claimId}
      hasBackButton
      onOpenCorrection={correctionId =>
        navigation.replace(ROUTES.claim, { clientId, claimId: correctionId })
      }
      onDeleted={closeScreen}
    />
  );
}

interface ViewProps extends ClaimCallbacks {
  clientId: string;
  claimId: string;
  hasBackButton: boolean;
}

/** A claim, as a screen or as the pane beside the billing lists. */
export function ClaimView({ clientId, claimId, ...props }: ViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountLoader
      clientId={clientId}
      screenTitle={t('billing.claim.name')}
      hasBackButton={props.hasBackButton}
    >
      {account => {
        const claim = account.claims.find(({ id }) => id === claimId);
        return claim && <LoadedClaim key={claim.id} {...props} account={account} claim={claim} />;
      }}
    </AccountLoader>
  );
}

interface LoadedProps extends ClaimCallbacks {
  account: BillingAccount;
  claim: Claim;
  hasBackButton: boolean;
}

function LoadedClaim({ account, claim, hasBackButton, ...callbacks }: LoadedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [editorTarget, setEditorTarget] = useState<ClaimEditorTarget>();
  const content = getClaimContent(account, claim);
  const state = getClaimState(claim);
  const { problems, hasTriedSubmit, primaryAction, otherActions } = useClaimActions({
    ...callbacks,
    account,
    claim,
    content,
    onEdit: setEditorTarget,
    onBlocked: () => scrollRef.current?.scrollTo({ y: 0, animated: false }),
  });
  const onEdit = state === 'draft' ? setEditorTarget : undefined;

  const footer = (
    <>
      <Button
        label={t('billing.claim.preview')}
        variant={primaryAction ? 'secondary' : 'primary'}
        onPress={() =>
          navigation.navigate(ROUTES.claimForm, { clientId: claim.clientId, claimId: claim.id })
        }
        grow
      />
      {primaryAction && <Button label={primaryAction.label} onPress={primaryAction.run} grow />}
    </>
  );
  return (
    <Screen
      header={
        <StackHeader
          title={getFullName(account.chart.client)}
          subtitle={t('billing.claim.title', { number: getClaimNumber(claim.id) })}
          hasBackButton={hasBackButton}
          actions={<ClaimStateChip claim={claim} />}
        />
      }
      footer={footer}
    >
      <ScrollContent ref={scrollRef}>
        {problems.length > 0 && (
          <ClaimProblemsCard
            account={account}
            content={content}
            problems={problems}
            isError={hasTriedSubmit}
            onEdit={setEditorTarget}
          />
        )}
        <ClaimNotices account={account} claim={claim} content={content} />
        <Row gap="md" wrap align="flex-start">
          <Column basis={480}>
            <ClaimLinesCard clientId={claim.clientId} content={content} onEdit={onEdit} />
          </Column>
          <Column basis={400} gap="md">
            <ClaimSummaryCard claim={claim} content={content} onEdit={onEdit} />
            {otherActions.length > 0 && (
              <Card paddingY="xs">
                <DividedList>
                  {otherActions.map(({ label, icon, run }) => (
                    <ListRow key={label} icon={icon} title={label} onPress={run} />
                  ))}
                </DividedList>
              </Card>
            )}
          </Column>
        </Row>
      </ScrollContent>
      {editorTarget && (
        <ClaimEditor
          target={editorTarget}
          account={account}
          claim={claim}
          onClose={() => setEditorTarget(undefined)}
        />
      )}
    </Screen>
  );
}
