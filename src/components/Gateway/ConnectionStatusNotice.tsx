import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import type { ConnectionStatus } from '../../services/api/gateways';
import { Notice } from '../common/Notice';

/** The outcome of a connection's latest poll or test. */
export function ConnectionStatusNotice({
  checkedAt,
  failure,
}: ConnectionStatus): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (failure) {
    return <Notice tone="danger" message={t(`gateway.failures.${failure}`)} />;
  }
  return checkedAt ? (
    <Notice
      tone="success"
      message={t('gateway.connected', { time: formatter.formatDateTime(checkedAt) })}
    />
  ) : null;
}
