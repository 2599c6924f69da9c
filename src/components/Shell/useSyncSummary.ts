import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useSyncCounts } from '../../queries/sync';
import { useAppSelector } from '../../shared/redux/store';
import { selectIsOffline } from '../../shared/redux/syncSlice';
import type { Tone } from '../../styles/theme';
import type { IconComponent } from '../common/Icon';

interface SyncSummary {
  icon: IconComponent;
  tone: Tone;
  label: string;
  detail?: string;
  /** Failed items and conflicts. */
  reviewCount: number;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { pendingCount, failedCount, conflictCount } = useSyncCounts();
  const isOffline = useAppSelector(selectIsOffline);
  const hasError = useAppSelector(state => state.sync.errorCode !== null);
  const counts = {
    reviewCount: failedCount + conflictCount,
    detail: pendingCount > 0 ? t('sync.pendingCount', { total: pendingCount }) : undefined,
  };
  if (failedCount > 0) {
    return {
      ...counts,
      icon: CloudAlert,
      tone: 'danger',
      label: t('sync.failedCount', { total: failedCount }),
    };
  }
  if (isOffline || hasError) {
    return {
      ...counts,
      icon: CloudOff,
      tone: 'warning',
      label: t(isOffline ? 'sync.offline' : 'sync.paused'),
    };
  }
  if (conflictCount > 0) {
    return {
      ...counts,
      icon: CloudAlert,
      tone: 'warning',
      label: t('sync.conflictCount', { count: conflictCount }),
    };
  }
  return pendingCount > 0
    ? { ...counts, icon: CloudUpload, tone: 'primary', label: t('sync.syncing') }
    : { ...counts, icon: CloudCheck, tone: 'success', label: t('sync.synced') };
}
