import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/common/Chip';
import { Row, type BoxProps } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { useFormatter } from '../../../contexts/RegionalContext';
import { getSeverityTone } from '../../../domain/alerts/finding';
import { assessApgarTotal } from '../../../domain/alerts/newborn';
import type { Newborn } from '../../../domain/labor/types';
import { joinParts } from '../../../services/formatting/formatter';
import { listApgarResults } from '../../../services/formatting/labor';

/** Each APGAR total, with a flag on a low one. */
export function ApgarChips({
  newborn,
  justify,
}: {
  newborn: Newborn;
  justify?: BoxProps['justify'];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap justify={justify}>
      <Text variant="label" color="textSecondary">
        {t('apgar.name')}
      </Text>
      {listApgarResults(useFormatter(), newborn).map(({ minute, total, text }) => {
        const [finding] = assessApgarTotal('apgar', total);
        return (
          <Chip
            key={minute}
            label={joinParts(text, finding && t(`apgar.flags.${finding.name}`))}
            icon={finding && Flag}
            tone={finding && getSeverityTone(finding.severity)}
          />
        );
      })}
    </Row>
  );
}
