import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AllergyWarning } from '../../../components/Chart/AllergyWarning';
import { CriticalEventFooter } from '../../../components/Chart/CriticalEventFooter';
import { OptionGroup } from '../../../components/common/OptionGroup';
import type { FieldForm } from '../../../components/Form/useFieldForm';
import { RecordFormSheet } from '../../../components/Record/RecordFormSheet';
import { useFormatter } from '../../../contexts/RegionalContext';
import { assessBloodLoss, assessEntry } from '../../../domain/alerts/labor';
import { listKindFields, pickEntryFields } from '../../../domain/collections/labor/laborEntries';
import type { Field, FormSection } from '../../../domain/fields/definition';
import { countBabies, type LaborChart } from '../../../domain/labor/birthChart';
import type { EntryValues } from '../../../domain/labor/mutations';
import { listEntryRules } from '../../../domain/labor/rules';
import { sumBloodLoss } from '../../../domain/labor/summary';
import { listUnbornBabies } from '../../../domain/labor/timers';
import { BABY_LETTERS, getBabyLetter, type BabyLetter } from '../../../domain/labor/types';
import type { PathValues } from '../../../domain/paths';
import { getFullName } from '../../../domain/names';
import { joinParts, type Formatter } from '../../../services/formatting/formatter';
import { formatBabyLabel, formatBloodLoss } from '../../../services/formatting/labor';
import { ContractionTimer } from './ContractionTimer';
import { OfflineCaveat } from './OfflineCaveat';

const LABOR_DRUGS = ['penicillin', 'ampicillin', 'cefazolin', 'oxytocin'];
const POSTPARTUM_DRUGS = [
  'oxytocin',
  'misoprostol',
  'methylergonovine',
  'tranexamicAcid',
  'lidocaine',
  'rhImmuneGlobulin',
];
const POSTPARTUM_PATHS = ['details.fundus', 'details.lochia'];
const KINDS_WITH_READING: readonly EntryValues['kind'][] = [
  'heartTones',
  'vitals',
  'exam',
  'bloodLoss',
  'babyVitals',
];

function listBabyFields(
  formatter: Formatter,
  birth: LaborChart,
  kind: EntryValues['kind'],
): Field[] {
  const [field] = pickEntryFields('baby');
  const bornBabies = birth.newborns.map(getBabyLetter);
  const options = kind === 'heartTones' ? [...bornBabies, ...listUnbornBabies(birth)] : bornBabies;
  const optionLabels = Object.fromEntries(
    options.map(baby => [baby, formatBabyLabel(formatter, birth, baby)]),
  );
  const choice = { ...field, type: 'choice', options, optionLabels } as const;
  if (kind === 'medication' && options.length > 0) {
    return [{ ...choice, labelKey: 'laborEntry.givenToBaby' }];
  }
  return options.length > 1 && (kind === 'heartTones' || kind === 'babyVitals')
    ? [{ ...choice, isRequired: true }]
    : [];
}

/** The readings come first, so that the keyboard opens on them. */
function buildSections(
  formatter: Formatter,
  birth: LaborChart,
  { kind }: EntryValues,
  isNew: boolean,
): FormSection[] {
  const readings = listKindFields(kind).filter(
    field => birth.attendedNewborns.length > 0 || !POSTPARTUM_PATHS.includes(field.path),
  );
  const needsReason = kind === 'stage' && !isNew;
  return [
    { fields: readings.filter(field => field.path === 'details.drug') },
    { fields: readings.filter(field => field.path !== 'details.drug') },
    {
      fields: [
        ...listBabyFields(formatter, birth, kind),
        ...pickEntryFields('at', ...(needsReason ? ['details.correctionReason'] : []), 'notes'),
      ],
    },
  ];
}

interface Props {
  birth: LaborChart;
  /** Omit it for a new entry. */
  entryId?: string;
  /** The entry, or the defaults of a new one. */
  values: EntryValues;
  onClose(): void;
}

export function EntrySheet({ birth, entryId, values: entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { kind, baby } = entry;
  const { chart, episode, labor } = birth;
  const sections = buildSections(formatter, birth, entry, !entryId);
  const isReadOnly = labor.signedOff === true;
  const otherBloodLossMl = sumBloodLoss(birth.entries.filter(({ id }) => id !== entryId)) ?? 0;
  const getTotalMl = (values: PathValues): number =>
    otherBloodLossMl + Number(values['details.amountMl'] ?? 0);

  function renderFooter(section: FormSection, values: PathValues, form: FieldForm): ReactNode {
    if (isReadOnly || section === sections[2]) {
      return null;
    }
    if (section === sections[0]) {
      const drug = String(values['details.drug'] ?? '');
      const drugs = birth.attendedNewborns.length > 0 ? POSTPARTUM_DRUGS : LABOR_DRUGS;
      return (
        <>
          <OptionGroup
            label={t('laborEntry.commonDrugs')}
            options={drugs
              .map(name => t(`laborEntry.drugs.${name}`))
              .map(label => ({ label, value: label }))}
            selectedValues={[drug]}
            onToggle={name => form.setValues({ 'details.drug': name })}
          />
          {!values.baby && <AllergyWarning chart={chart} drugName={drug} />}
          <OfflineCaveat />
        </>
      );
    }
    switch (kind) {
      case 'contractions':
        return <ContractionTimer form={form} />;
      case 'bloodLoss':
        return <OfflineCaveat />;
      case 'vitals':
      case 'babyVitals':
        return (
          <CriticalEventFooter
            form={form}
            values={values}
            at={values.at}
            clientId={episode.clientId}
            episodeId={episode.id}
            birthOrder={values.baby ? BABY_LETTERS.indexOf(values.baby as BabyLetter) + 1 : null}
          />
        );
      default:
        return null;
    }
  }

  return (
    <RecordFormSheet
      collection="laborEntries"
      recordId={entryId}
      defaults={entryId ? undefined : entry}
      draftScope={
        entryId ? undefined : [labor.id, kind, baby, kind === 'stage' && entry.stage].join(':')
      }
      title={t(
        kind === 'stage'
          ? `labor.stageReached.${entry.stage}`
          : `laborEntry.fields.kindOptions.${kind}`,
      )}
      subtitle={joinParts(
        getFullName(chart.client),
        baby && countBabies(birth) > 1 && formatBabyLabel(formatter, birth, baby),
      )}
      sections={sections}
      isReadOnly={isReadOnly}
      autoFocus={!entryId && KINDS_WITH_READING.includes(kind)}
      getRules={baseValues => listEntryRules(birth, baseValues)}
      getFindings={values =>
        kind === 'bloodLoss'
          ? assessBloodLoss(getTotalMl(values))
          : assessEntry(values, birth).filter(finding => finding.path !== 'details.drug')
      }
      getHints={values => ({
        'details.amountMl': t('labor.runningTotal', {
          amount: formatBloodLoss(formatter, getTotalMl(values)),
        }),
      })}
      renderSectionFooter={renderFooter}
      deleteLabel={kind === 'stage' ? undefined : t('common.delete')}
      onClose={onClose}
    />
  );
}
