import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import type { Chart } from '../../../domain/chart';
import { findField } from '../../../domain/collections/registry';
import { listBannerOffers, type BannerOffer } from '../../../domain/labs/bannerOffers';
import { getResultTime } from '../../../domain/labs/results';
import { useAction } from '../../../hooks/useAction';
import { useCanWrite } from '../../../queries/practice';

interface Props {
  chart: Chart;
  /** Limits the offers to those from this report. */
  reportId?: string;
}

export function BannerOffers({ chart, reportId }: Props): ReactElement {
  const { timezone } = useFormatter().settings;
  const offers = listBannerOffers(chart, timezone).filter(
    ({ result }) => reportId === undefined || result.reportId === reportId,
  );
  return (
    <>
      {offers.map(offer => (
        <OfferCard key={offer.kind} offer={offer} />
      ))}
    </>
  );
}

function OfferCard({ offer }: { offer: BannerOffer }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { write } = useWorkspace();
  const canWrite = useCanWrite('episodes');
  const acceptance = useAction(() => write([offer.mutation]));
  const field = findField(
    offer.mutation.collection,
    offer.kind === 'gbs' ? 'gbsStatus' : 'bloodType',
  );
  const title = t(`labs.offers.${offer.kind}`, {
    value: field && formatter.formatFieldValue(field, offer.value),
  });
  const date = formatter.formatDay(getResultTime(offer.result));
  const color = offer.isConflict ? 'danger' : 'primary';
  return (
    <Card>
      <Row gap="md" wrap>
        <Row gap="md" basis={260}>
          <Icon icon={Droplet} color={color} />
          <Column grow>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="label" color={offer.isConflict ? 'danger' : 'textSecondary'}>
              {t(offer.isConflict ? 'labs.offers.conflict' : 'labs.offers.missing', { date })}
            </Text>
          </Column>
        </Row>
        {canWrite && (
          <Button
            label={t('labs.offers.accept')}
            accessibilityLabel={t('labs.offers.acceptNamed', { title })}
            variant="secondary"
            onPress={acceptance.run}
          />
        )}
      </Row>
    </Card>
  );
}
