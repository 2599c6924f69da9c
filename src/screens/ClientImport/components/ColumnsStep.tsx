import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Column } from '../../../components/common/Layout';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { OptionGroup } from '../../../components/common/OptionGroup';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import {
  CLINICAL_COLUMNS,
  IMPORT_COLUMNS,
  assignColumn,
  hasNameColumn,
  type ImportColumn,
} from '../../../domain/clientImport/columns';
import {
  listDateQuestions,
  resolveDateOrders,
  type DateOrders,
} from '../../../domain/clientImport/dateOrders';
import type { DateOrder } from '../../../domain/clientImport/dates';
import type { Table } from '../../../domain/clientImport/table';
import { CLINICAL_ROLES } from '../../../domain/roles';
import { useHasRole } from '../../../queries/practice';
import type { ImportSource } from '../useClientImport';
import { ImportLayout } from './ImportLayout';

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];
const MAX_SAMPLE_LENGTH = 60;
const IGNORED = 'ignored';

/** The first filled cell of each column; undefined for an empty column. */
function listSamples({ headings, rows }: Table): (string | undefined)[] {
  return headings.map((_, index) =>
    rows.find(row => row.cells[index])?.cells[index].slice(0, MAX_SAMPLE_LENGTH),
  );
}

interface Props {
  source: ImportSource;
  onChange(source: ImportSource): void;
  onBack(): void;
  onContinue(source: ImportSource, dateOrders: DateOrders): void;
}

export function ColumnsStep({ source, onChange, onBack, onContinue }: Props): ReactElement {
  const { t } = useTranslation();
  const isClinical = useHasRole(CLINICAL_ROLES);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { table, mapping, dateAnswers } = source;
  const samples = useMemo(() => listSamples(table), [table]);
  const questions = useMemo(() => listDateQuestions(table, mapping), [table, mapping]);
  const dateOrders = resolveDateOrders(questions, dateAnswers);
  const getLabel = (column: string | null): string =>
    t(`clientImport.columns.${column ?? IGNORED}`);
  const getHeading = (index: number): string =>
    table.headings[index] || t('clientImport.unnamedColumn', { number: index + 1 });
  const forbiddenLabels = CLINICAL_COLUMNS.filter(
    column => !isClinical && mapping.includes(column),
  ).map(getLabel);
  const blockers = [
    !hasNameColumn(mapping) && t('clientImport.needsName'),
    forbiddenLabels.length > 0 &&
      t('clientImport.needsProvider', { columns: forbiddenLabels.join(', ') }),
    questions.some(({ column }) => !dateOrders[column]) && t('clientImport.needsDateOrder'),
  ].filter(message => message !== false);

  const dateCard = questions.length > 0 && (
    <Card title={t('clientImport.dateOrder')}>
      {questions.map(({ column, example }) => (
        <Column key={column} gap="xs">
          <Text variant="label" color="textSecondary">
            {t('clientImport.dateExample', { column: getLabel(column), example })}
          </Text>
          <OptionGroup
            label={getLabel(column)}
            options={DATE_ORDERS.map(value => ({ value, label: t(`clientImport.${value}`) }))}
            selectedValues={[dateOrders[column] ?? '']}
            onToggle={order =>
              onChange({ ...source, dateAnswers: { ...dateAnswers, [column]: order } })
            }
          />
        </Column>
      ))}
    </Card>
  );
  return (
    <ImportLayout
      stepIndex={1}
      fileName={source.fileName}
      footer={
        <>
          <Button label={t('clientImport.otherFile')} variant="secondary" onPress={onBack} />
          <Button
            label={t('clientImport.review')}
            onPress={() => onContinue(source, dateOrders)}
            isDisabled={blockers.length > 0}
            grow
          />
        </>
      }
    >
      {blockers.map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      {dateCard}
      <Card
        title={t('clientImport.steps.columns')}
        titleSuffix={t('clientImport.rowCount', { count: table.rows.length })}
        gap="none"
      >
        <DividedList>
          {mapping.map((column, index) =>
            samples[index] === undefined && !column ? null : (
              <ListRow
                key={index}
                title={getHeading(index)}
                subtitle={samples[index]}
                trailing={<Chip label={getLabel(column)} tone={column ? 'primary' : 'warning'} />}
                onPress={() => setEditedIndex(index)}
              />
            ),
          )}
        </DividedList>
      </Card>
      {editedIndex !== null && (
        <Sheet
          title={getHeading(editedIndex)}
          subtitle={t('clientImport.columnQuestion')}
          onClose={() => setEditedIndex(null)}
        >
          <OptionGroup
            label={t('clientImport.columnQuestion')}
            options={[IGNORED, ...IMPORT_COLUMNS].map(value => ({ value, label: getLabel(value) }))}
            selectedValues={[mapping[editedIndex] ?? IGNORED]}
            onToggle={value => {
              const column = value === IGNORED ? null : (value as ImportColumn);
              onChange({ ...source, mapping: assignColumn(mapping, editedIndex, column) });
              setEditedIndex(null);
            }}
          />
        </Sheet>
      )}
    </ImportLayout>
  );
}
