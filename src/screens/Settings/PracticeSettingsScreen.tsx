import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common/Text';
import { FormSections } from '../../components/Form/FormSections';
import { RecordFormScreen } from '../../components/Record/RecordFormScreen';
import {
  DEFAULT_LOCK_TIMEOUT_MINUTES,
  PRACTICE_SECTIONS,
} from '../../domain/collections/practices';
import { usePractice } from '../../queries/practice';
import { TimezoneField } from './components/TimezoneField';

/** The time zone is picked from a list, in the footer of its section. */
const TYPED_SECTIONS = PRACTICE_SECTIONS.map(section => ({
  ...section,
  fields: section.fields.filter(field => field.path !== 'timezone'),
}));

export function PracticeSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormScreen
      title={t('practiceSettings.title')}
      collection="practices"
      recordId={usePractice().id}
      sections={PRACTICE_SECTIONS}
      saveLabel={t('practiceSettings.save')}
      renderFields={form => (
        <FormSections
          form={form}
          sections={TYPED_SECTIONS}
          isDisabled={form.isReadOnly}
          getHints={() => ({
            onCallPhone: t('practiceSettings.onCallHint'),
            lockTimeoutMinutes: t('practiceSettings.lockHint', {
              minutes: DEFAULT_LOCK_TIMEOUT_MINUTES,
            }),
          })}
          renderSectionFooter={({ titleKey }, values) => (
            <>
              {titleKey === 'practiceSettings.sections.region' && (
                <TimezoneField
                  timezone={String(values.timezone)}
                  onChange={form.isReadOnly ? undefined : timezone => form.setValues({ timezone })}
                />
              )}
              {titleKey === 'practiceSettings.sections.quietHours' && (
                <Text variant="label" color="textSecondary">
                  {t('practiceSettings.quietHoursHint')}
                </Text>
              )}
            </>
          )}
        />
      )}
    />
  );
}
