import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafetyBanner } from '../../components/Chart/SafetyBanner';
import { Notice } from '../../components/common/Notice';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import { LABOR_DETAIL_FIELDS } from '../../domain/collections/labor/labors';
import type { Field } from '../../domain/fields/definition';
import { getLaborStatus, type LaborChart } from '../../domain/labor/birthChart';
import { listLaborEntries } from '../../domain/labor/timeline';
import { getFullName } from '../../domain/names';
import { PROVIDER_ROLES, hasAnyRole } from '../../domain/roles';
import { useRecords } from '../../queries/records';
import { useAppNavigation, type ScreenProps } from '../../routes/types';
import { LaborLoader } from './components/BirthLoader';

export function LaborDetailsScreen({ route }: ScreenProps<'LaborDetails'>): ReactElement {
  return (
    <LaborLoader {...route.params} outlivesDeletion>
      {birth => <LaborDetailsForm birth={birth} />}
    </LaborLoader>
  );
}

function LaborDetailsForm({ birth }: { birth: LaborChart }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { chart, episode, labor } = birth;
  const status = getLaborStatus(labor);
  const providers = (useRecords('users').data ?? []).filter(
    user =>
      user.id === labor.attendantId ||
      (!user.deactivatedAt && hasAnyRole(user.roles, PROVIDER_ROLES)),
  );
  const fields = LABOR_DETAIL_FIELDS.map((field): Field =>
    field.type === 'reference'
      ? {
          ...field,
          type: 'choice',
          options: providers.map(user => user.id),
          optionLabels: Object.fromEntries(providers.map(user => [user.id, user.name])),
        }
      : field,
  );
  const isDeletable = status === 'active' || status === 'stopped';
  return (
    <RecordFormScreen
      collection="labors"
      recordId={labor.id}
      title={t('labor.detailsTitle')}
      subtitle={getFullName(chart.client)}
      banner={<SafetyBanner chart={chart} episode={episode} />}
      sections={[{ fields }]}
      allowsSignOff={status !== 'active'}
      // A sign-off replaces the record, and a restored form draft can predate the status.
      deriveValues={(_, isSigningOff) =>
        isSigningOff ? { status, signedEntryIds: listLaborEntries(birth).map(({ id }) => id) } : {}
      }
      renderExtra={form =>
        !form.isReadOnly && (
          <Notice message={t(status === 'active' ? 'labor.signOffLater' : 'labor.signOffScope')} />
        )
      }
      deleteLabel={isDeletable ? t('labor.delete') : undefined}
      onDeleted={() => navigation.pop(2)}
    />
  );
}
