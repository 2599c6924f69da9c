import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/common/Layout';
import { PagedList } from '../../../components/common/PagedList';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Text } from '../../../components/common/Text';
import type { PlannedRow } from '../../../domain/clientImport/plan';
import { ImportLayout, ImportStepper } from './ImportLayout';
import { ImportRowCard } from './ImportRowCard';

const GROUPS = ['problems', 'duplicates', 'ready'] as const;

type Group = (typeof GROUPS)[number];

function groupRows(rows: readonly PlannedRow[]): Record<Group, PlannedRow[]> {
  return {
    problems: rows.filter(row => row.problems.length > 0),
    duplicates: rows.filter(row => row.duplicateOf),
    ready: rows.filter(row => row.problems.length === 0 && !row.duplicateOf),
  };
}

interface Props {
  fileName: string;
  rows: PlannedRow[];
  onBack(): void;
  onImport(rows: PlannedRow[]): void;
}

export function ReviewStep({ fileName, rows, onBack, onImport }: Props): ReactElement {
  const { t } = useTranslation();
  const groups = useMemo(() => groupRows(rows), [rows]);
  const filledGroups = GROUPS.filter(name => groups[name].length > 0);
  const [group, setGroup] = useState(filledGroups[0]);
  const [keptDuplicates, setKeptDuplicates] = useState<PlannedRow[]>([]);
  const importCount = groups.ready.length + keptDuplicates.length;

  function setRowKept(row: PlannedRow, isKept: boolean): void {
    setKeptDuplicates(kept => (isKept ? [...kept, row] : kept.filter(other => other !== row)));
  }

  return (
    <ImportLayout
      fileName={fileName}
      footer={
        <>
          <Button label={t('clientImport.steps.columns')} variant="secondary" onPress={onBack} />
          <Button
            label={t('clientImport.import', { count: importCount })}
            onPress={() => onImport([...groups.ready, ...keptDuplicates])}
            isDisabled={importCount === 0}
            grow
          />
        </>
      }
    >
      <PagedList
        items={groups[group]}
        getKey={row => String(row.rowNumber)}
        limit={Infinity}
        onLimitChange={() => undefined}
        header={
          <Column gap="md" paddingX="md" paddingY="sm">
            <ImportStepper stepIndex={2} />
            {filledGroups.length > 1 && (
              <SegmentedControl
                label={t('clientImport.steps.review')}
                options={filledGroups.map(value => ({
                  value,
                  label: t(`clientImport.groups.${value}`, { count: groups[value].length }),
                }))}
                value={group}
                onChange={setGroup}
              />
            )}
            <Text variant="label" color="textSecondary">
              {t(`clientImport.groupHints.${group}`)}
            </Text>
          </Column>
        }
        renderItem={row => (
          <ImportRowCard
            row={row}
            isKept={keptDuplicates.includes(row)}
            onKeptChange={isKept => setRowKept(row, isKept)}
          />
        )}
      />
    </ImportLayout>
  );
}
