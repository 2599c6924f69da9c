import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import {
  CONFIDENTIAL_HISTORIES,
  deriveConfidentialHistoryId,
} from '../../../domain/collections/history/healthHistories';
import { useToday } from '../../../hooks/useNow';

/** It looks the same whatever the answers are, since a partner may see the screen. */
export function SafetyScreeningCard({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card paddingY="xs">
      <ListRow
        icon={Lock}
        title={t('confidentialHistory.staffOnly')}
        subtitle={t('confidentialHistory.hidden')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordFormSheet
          collection="confidentialHistories"
          recordId={deriveConfidentialHistoryId(clientId)}
          defaults={{ clientId, askedOn: today }}
          title={t('confidentialHistory.name')}
          subtitle={t('confidentialHistory.explanation')}
          sections={[{ fields: CONFIDENTIAL_HISTORIES.fields }]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
