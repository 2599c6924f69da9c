import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { isFieldVisible, type Field } from '../../domain/fields/definition';
import { flattenDocument } from '../../domain/paths';
import { DetailList } from '../common/DetailList';
import { Text } from '../common/Text';

/** The recorded values of `fields`, read-only. */
export function FieldValues({
  fields,
  record,
}: {
  fields: readonly Field[];
  record: object;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const values = flattenDocument(record);
  const details = fields
    .filter(field => values[field.path] != null && isFieldVisible(field, values))
    .map(field => ({
      label: t(field.labelKey),
      value: formatter.formatFieldValue(field, values[field.path]),
      isFullWidth: field.type === 'multiline',
    }));
  return details.length > 0 ? (
    <DetailList details={details} />
  ) : (
    <Text color="textSecondary">{t('common.notRecorded')}</Text>
  );
}
