import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/Chart/AddButton';
import { Card } from '../../components/common/Card';
import { Checkbox } from '../../components/common/Checkbox';
import { DividedList, ListRow } from '../../components/common/ListRow';
import { ScrollContent } from '../../components/common/Screen';
import { StatisticsCard } from '../../components/common/StatisticsCard';
import { Text } from '../../components/common/Text';
import { RecordFormSheet } from '../../components/Record/RecordFormSheet';
import { useFormatter } from '../../contexts/RegionalContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { listRecords, type Chart } from '../../domain/chart';
import {
  PRIOR_PREGNANCY_FIELDS,
  isBirthOutcome,
} from '../../domain/collections/history/priorPregnancies';
import { calculateGtpal } from '../../domain/gtpal';
import { buildUpdate, type Mutation } from '../../domain/mutations';
import type { RecordOf } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { useCanWrite } from '../../queries/practice';
import { NOT_RECORDED, joinParts, type Formatter } from '../../services/formatting/formatter';
import { SourceChips } from './components/SourceChips';

const GTPAL_COUNTS = ['gravida', 'term', 'preterm', 'abortions', 'living'] as const;

function describePregnancy(formatter: Formatter, pregnancy: RecordOf<'priorPregnancies'>): string {
  const { t } = formatter;
  const { gestationWeeks, babyCount, birthMode, birthplace, birthWeightG } = pregnancy;
  const birthDetails = [
    (babyCount ?? 1) > 1 && t('priorPregnancy.babies', { count: babyCount }),
    birthMode && t(`priorPregnancy.fields.birthModeOptions.${birthMode}`),
    birthplace && t(`priorPregnancy.fields.birthplaceOptions.${birthplace}`),
  ];
  const complications = (pregnancy.complications ?? []).filter(name => name !== 'none');
  return [
    joinParts(
      gestationWeeks != null && t('priorPregnancy.weeks', { weeks: gestationWeeks }),
      ...(isBirthOutcome(pregnancy.outcome) ? birthDetails : []),
    ),
    isBirthOutcome(pregnancy.outcome) &&
      birthWeightG != null &&
      formatter.formatBabyWeight(birthWeightG),
    complications.map(name => t(`history.terms.${name}`)).join(', '),
    pregnancy.notes,
  ]
    .filter(Boolean)
    .join('\n');
}

export function PriorPregnanciesTab({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const workspace = useWorkspace();
  const canWrite = useCanWrite('priorPregnancies');
  const [opened, setOpened] = useState<{ id?: string } | null>(null);
  const { client } = chart;
  const pregnancies = listRecords(chart, 'priorPregnancies');
  const episodes = listRecords(chart, 'episodes');
  const gtpal = calculateGtpal(chart, formatter.settings.timezone);
  const buildConfirmation = (hasNone: boolean): Mutation[] => [
    buildUpdate('clients', client, { hasNoPriorPregnancies: hasNone || null }),
  ];
  const confirmation = useAction((hasNone: boolean) => workspace.write(buildConfirmation(hasNone)));
  return (
    <ScrollContent>
      <StatisticsCard
        statistics={GTPAL_COUNTS.map(name => ({
          label: t(`priorPregnancy.gtpal.${name}`),
          value: gtpal?.[name] ?? NOT_RECORDED,
          color: 'primary',
        }))}
      />
      <Card
        title={t('priorPregnancy.beforeThisPractice')}
        gap="none"
        action={
          canWrite && <AddButton label={t('priorPregnancy.add')} onPress={() => setOpened({})} />
        }
      >
        {pregnancies.length === 0 && (
          <>
            <Text color="textSecondary">{t('priorPregnancy.emptyMessage')}</Text>
            <Checkbox
              label={t('priorPregnancy.confirmNone')}
              isChecked={client.hasNoPriorPregnancies === true}
              isDisabled={!canWrite}
              onChange={confirmation.run}
            />
          </>
        )}
        <DividedList>
          {pregnancies.map(pregnancy => (
            <ListRow
              key={pregnancy.id}
              title={joinParts(
                pregnancy.year?.toString(),
                t(`priorPregnancy.fields.outcomeOptions.${pregnancy.outcome}`),
              )}
              subtitle={describePregnancy(formatter, pregnancy)}
              trailing={<SourceChips {...pregnancy} />}
              onPress={() => setOpened(pregnancy)}
            />
          ))}
        </DividedList>
      </Card>
      {episodes.length > 0 && (
        <Card title={t('priorPregnancy.inThisPractice')} gap="none">
          <Text color="textSecondary">{t('priorPregnancy.counted')}</Text>
          <DividedList>
            {episodes.map(({ id, edd, status, outcome, outcomeDate }) => (
              <ListRow
                key={id}
                title={
                  edd ? t('episode.due', { date: formatter.formatDate(edd) }) : t('episode.undated')
                }
                subtitle={joinParts(
                  outcome
                    ? t(`episode.fields.outcomeOptions.${outcome}`)
                    : t(`episode.fields.statusOptions.${status ?? 'active'}`),
                  outcomeDate && formatter.formatDate(outcomeDate),
                )}
              />
            ))}
          </DividedList>
        </Card>
      )}
      {opened && (
        <RecordFormSheet
          collection="priorPregnancies"
          recordId={opened.id}
          defaults={opened.id ? undefined : { clientId: client.id, source: 'staff' }}
          title={t('priorPregnancy.name')}
          sections={[{ fields: PRIOR_PREGNANCY_FIELDS }]}
          getHints={values => ({
            gestationWeeks: isBirthOutcome(values.outcome)
              ? t('priorPregnancy.defaultsToTerm')
              : undefined,
            babyCount: t('priorPregnancy.defaultsToOne'),
            livingCount: t('priorPregnancy.defaultsToAll'),
          })}
          getRelatedMutations={() => (client.hasNoPriorPregnancies ? buildConfirmation(false) : [])}
          saveLabel={t('priorPregnancy.save')}
          deleteLabel={t('common.delete')}
          onClose={() => setOpened(null)}
        />
      )}
    </ScrollContent>
  );
}
