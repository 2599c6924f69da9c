import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../contexts/RegionalContext';
import { findActiveEpisode, type Chart } from '../../domain/chart';
import { calculateGestationalAge } from '../../domain/dating';
import type { Episode } from '../../domain/records';
import { useToday } from '../../hooks/useNow';
import { joinParts } from '../../services/formatting/formatter';
import { SPACING } from '../../styles/theme';
import { Chip } from '../common/Chip';
import { Row } from '../common/Layout';

/** The facts that every clinical screen shows. It never appears in the kiosk. */
export function SafetyBanner({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const { bloodType } = chart.client;
  const episode = findActiveEpisode(chart);
  return (
    <Row
      role="group"
      aria-label={t('banner.label')}
      gap="xs"
      wrap
      paddingX="lg"
      style={{ paddingBottom: SPACING.sm }}
    >
      {bloodType ? (
        <Chip
          label={t(`client.fields.bloodTypeOptions.${bloodType}`)}
          tone={bloodType.endsWith('-') ? 'warning' : 'primary'}
        />
      ) : (
        <Chip label={t('banner.bloodTypeUnknown')} tone={episode ? 'warning' : 'primary'} />
      )}
      {episode && <PregnancyChips episode={episode} />}
    </Row>
  );
}

function PregnancyChips({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const gestationDays = calculateGestationalAge(episode.edd, useToday());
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
      {gestationDays !== null && (
        <Chip
          label={t('banner.gestationToday', {
            gestation: formatter.formatGestation(gestationDays),
          })}
        />
      )}
    </>
  );
}
