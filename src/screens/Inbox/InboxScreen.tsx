import Inbox from 'lucide-react-native/icons/inbox';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { BandHeader } from '../../components/common/Headers';
import { Column, Row, VerticalDivider } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { EmptyState } from '../../components/common/States';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { NotificationPermissionNotice } from '../../components/Messaging/NotificationPermissionNotice';
import { OnCallSwitch } from '../../components/Messaging/OnCallSwitch';
import { ClientPickerSheet } from '../../components/Review/ClientPickerSheet';
import { SyncStrip } from '../../components/Shell/SyncStrip';
import { CLINICAL_ROLES } from '../../domain/roles';
import { useInboxCounts } from '../../queries/messages';
import { useHasRole } from '../../queries/practice';
import { ROUTES, useAppNavigation } from '../../routes/types';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '../../styles/fontScale';
import { SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { ThreadView } from '../Messages/ThreadScreen';
import { ReviewList } from './components/ReviewList';
import { ThreadList } from './components/ThreadList';
import { ReviewItemView } from './ReviewItemScreen';

const SECTIONS = ['messages', 'open', 'closed'] as const;

type Selection =
  { clientId: string; itemId?: undefined } | { itemId: string; clientId?: undefined };

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isExpanded = useLayoutClass() === 'expanded';
  const isShort = useIsShortWindow();
  const isClinical = useHasRole(CLINICAL_ROLES);
  const { urgentCount, unreadCount, reviewCount } = useInboxCounts();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('messages');
  const [selection, setSelection] = useState<Selection | null>(null);
  const [isPickingClient, setIsPickingClient] = useState(false);
  const selected = isExpanded ? selection : null;

  function openThread(clientId: string): void {
    return isExpanded
      ? setSelection({ clientId })
      : navigation.navigate(ROUTES.messageThread, { clientId });
  }

  function openReviewItem(itemId: string): void {
    return isExpanded
      ? setSelection({ itemId })
      : navigation.navigate(ROUTES.reviewItem, { itemId });
  }

  const header = (
    <BandHeader
      title={t('inbox.title')}
      actions={
        <Button
          label={t('inbox.newMessage')}
          icon={SquarePen}
          variant="onBand"
          onPress={() => setIsPickingClient(true)}
        />
      }
    >
      {!isShort && (
        <StatisticsCard
          statistics={[
            {
              label: t('inbox.urgent'),
              value: urgentCount,
              color: urgentCount > 0 ? 'danger' : 'textSecondary',
              onPress: () => setSection('messages'),
            },
            {
              label: t('inbox.unread'),
              value: unreadCount,
              color: unreadCount > 0 ? 'primary' : 'textSecondary',
              onPress: () => setSection('messages'),
            },
            {
              label: t('inbox.toReview'),
              value: reviewCount,
              color: reviewCount > 0 ? 'warning' : 'textSecondary',
              onPress: () => setSection('open'),
            },
          ]}
        />
      )}
    </BandHeader>
  );
  const alertControls = (
    <Column paddingX="md" gap="sm" style={styles.alertControls}>
      <NotificationPermissionNotice message={t('inbox.notificationsOff')} />
      <Card paddingX="md" paddingY="sm">
        <OnCallSwitch />
      </Card>
    </Column>
  );

  return (
    <Row grow align="stretch" background="background">
      <Column grow={!isExpanded} style={isExpanded && styles.listPane}>
        <Screen header={header}>
          <Column paddingX="md" gap="sm" style={styles.controls}>
            {!selected && <SyncStrip />}
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <SegmentedControl
                label={t('inbox.section')}
                options={SECTIONS.map(value => ({ value, label: t(`inbox.sections.${value}`) }))}
                value={section}
                onChange={setSection}
              />
            </MaxFontScaleContext>
          </Column>
          {section === 'messages' ? (
            <ThreadList
              header={isClinical ? alertControls : undefined}
              selectedClientId={selected?.clientId}
              onSelect={openThread}
            />
          ) : (
            <ReviewList
              key={section}
              section={section}
              selectedItemId={selected?.itemId}
              onSelect={openReviewItem}
            />
          )}
        </Screen>
      </Column>
      {isExpanded && (
        <>
          <VerticalDivider />
          <Column grow>
            <DetailPane selection={selection} />
          </Column>
        </>
      )}
      {isPickingClient && (
        <ClientPickerSheet
          title={t('inbox.newMessage')}
          skipsConfirmation
          onPick={client => openThread(client.id)}
          onClose={() => setIsPickingClient(false)}
        />
      )}
    </Row>
  );
}

function DetailPane({ selection }: { selection: Selection | null }): ReactElement {
  const { t } = useTranslation();
  if (!selection) {
    return (
      <EmptyState icon={Inbox} title={t('inbox.selectTitle')} message={t('inbox.selectMessage')} />
    );
  }
  return selection.clientId === undefined ? (
    <ReviewItemView key={selection.itemId} itemId={selection.itemId} hasBackButton={false} />
  ) : (
    <ThreadView clientId={selection.clientId} hasBackButton={false} />
  );
}

const styles = StyleSheet.create({
  listPane: { width: 340 },
  controls: { paddingTop: SPACING.sm },
  alertControls: { paddingBottom: SPACING.xs },
});
