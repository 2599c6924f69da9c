import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BoundedColumn, Column, Row } from '../../src/components/common/Layout';
import { Text } from '../../src/components/common/Text';
import { CallButton } from '../../src/components/Messaging/CallButton';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '../../src/styles/fontScale';
import { SIZE } from '../../src/styles/theme';

const EMERGENCY_NUMBER = '911';

interface Props {
  /** Whether the server has the urgent message. */
  isSent: boolean;
  onCallPhone: string | null;
}

export function UrgentWaitNotice({ isSent, onCallPhone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="alert" background="dangerSubtle">
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <BoundedColumn $maxWidth={SIZE.formWidth}>
          <Row paddingX="md" paddingY="sm" gap="sm" wrap>
            <Column basis={260}>
              <Text variant="bodyStrong" color="danger">
                {t(isSent ? 'portalChat.unanswered' : 'portalChat.unsent')}
              </Text>
              <Text variant="label">{t('portalChat.callInstead')}</Text>
            </Column>
            <Row gap="sm" basis={340} wrap>
              {onCallPhone ? <CallButton phone={onCallPhone} variant="dangerFilled" grow /> : null}
              <CallButton phone={EMERGENCY_NUMBER} variant="danger" grow />
            </Row>
          </Row>
        </BoundedColumn>
      </MaxFontScaleContext>
    </Column>
  );
}
