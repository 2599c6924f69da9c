import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { listRecords, type Chart } from '../../domain/chart';
import { countDaysBetween } from '../../domain/dates';
import { calculateGestationalAge } from '../../domain/dating';
import { findCurrentEpisode, findPregnancyEndDate } from '../../domain/episodes';
import { calculateGtpal, formatGtpal } from '../../domain/gtpal';
import type { Episode } from '../../domain/records';
import { listRiskFlags } from '../../domain/riskFlags';
import { useToday } from '../../hooks/useNow';
import { joinParts } from '../../services/formatting/formatter';
import { SPACING } from '../../styles/theme';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';

interface Props {
  chart: Chart;
  /** The episode that the screen is about. Default: the current one. */
  episode?: Episode;
}

/** The facts that every clinical screen shows. It never appears in the kiosk. */
export function SafetyBanner({ chart, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useFormatter().settings;
  const today = useToday();
  const { bloodType } = chart.client;
  const episode = props.episode ?? findCurrentEpisode(chart, today, timezone);
  const risks = joinParts(
    ...listRiskFlags(chart, episode, today, timezone).map(flag => t(`riskFlags.${flag}`)),
    episode?.riskNote,
  );
  return (
    <Row
      role="group"
      aria-label={t('banner.label')}
      gap="xs"
      wrap
      paddingX="lg"
      style={{ paddingBottom: SPACING.sm }}
    >
      <AllergyChip chart={chart} />
      {bloodType ? (
        <Chip
          label={t(`client.fields.bloodTypeOptions.${bloodType}`)}
          tone={bloodType.endsWith('-') ? 'warning' : 'primary'}
        />
      ) : (
        <Chip label={t('banner.bloodTypeUnknown')} tone={episode ? 'warning' : 'primary'} />
      )}
      {episode && <PregnancyChips chart={chart} episode={episode} />}
      {risks !== '' && <Chip label={risks} tone="warning" icon={TriangleAlert} />}
    </Row>
  );
}

/** A recorded allergy outranks "no known allergies". */
function AllergyChip({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const substances = [
    ...new Set(listRecords(chart, 'allergies').map(({ substance }) => substance)),
  ];
  if (substances.length > 0) {
    const label = t('banner.allergies', {
      count: substances.length,
      substances: substances.join(', '),
    });
    return <Chip label={label} tone="danger" icon={TriangleAlert} />;
  }
  return chart.client.hasNoKnownAllergies ? (
    <Chip label={t('allergy.confirmNone')} />
  ) : (
    <Chip label={t('banner.allergiesUnknown')} tone="warning" />
  );
}

function PregnancyChips({ chart, episode }: Required<Props>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { timezone } = formatter.settings;
  const endDate = findPregnancyEndDate(chart, episode, timezone);
  const gestationDays =
    episode.status === 'closed' ? null : calculateGestationalAge(episode.edd, today);
  const gtpal = calculateGtpal(chart, timezone);
  const { gbsStatus, gbsCollectedOn } = episode;
  return (
    <>
      <Chip
        label={joinParts(
          t(`banner.gbs.${gbsStatus ?? 'unknown'}`),
          gbsStatus && gbsCollectedOn && formatter.formatShortDate(gbsCollectedOn),
        )}
        tone={gbsStatus === 'positive' ? 'warning' : 'primary'}
      />
      {endDate && (
        <Chip label={t('banner.postpartum', { count: countDaysBetween(endDate, today) })} />
      )}
      {!endDate && gestationDays !== null && (
        <Chip
          label={t('banner.gestationToday', {
            gestation: formatter.formatGestation(gestationDays),
          })}
        />
      )}
      <Chip label={gtpal ? formatGtpal(gtpal) : t('banner.gtpalUnknown')} />
    </>
  );
}
