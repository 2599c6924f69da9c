import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Avatar } from '../../../components/common/Avatar';
import { Card } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { Column, Row } from '../../../components/common/Layout';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { SyncStateChip } from '../../../components/Record/RecordStatus';
import { Slot } from '../../../contexts/AreasContext';
import { useFormatter } from '../../../contexts/RegionalContext';
import { countDaysBetween, toCalendarDate } from '../../../domain/dates';
import { calculateGestationalAge } from '../../../domain/dating';
import { POSTPARTUM_DAYS } from '../../../domain/episodes';
import { getFullName } from '../../../domain/names';
import type { ClientListEntry } from '../../../services/database/clientQueries';
import { joinParts } from '../../../services/formatting/formatter';
import { useLayoutClass } from '../../../styles/useLayoutClass';

/** The status moves below a name that would be narrower than this. */
const NAME_WIDTH = 110;

interface Props extends ClientListEntry {
  today: string;
  isSelected: boolean;
  onPress(): void;
}

export function ClientCard({
  client,
  activeEpisode,
  isInLabor,
  gaveBirthAt,
  today,
  isSelected,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const spansWideWindow = useLayoutClass() === 'medium';
  const name = getFullName(client);
  const edd = activeEpisode?.edd;
  const gestationDays = calculateGestationalAge(edd, today);
  const age = client.dob && formatter.formatAge(client.dob, today);
  const birthDate = gaveBirthAt?.includes('T')
    ? toCalendarDate(gaveBirthAt, formatter.settings.timezone)
    : gaveBirthAt;
  const postpartumDays =
    birthDate && !activeEpisode ? countDaysBetween(birthDate, today) : Infinity;
  const isPostpartum = postpartumDays <= POSTPARTUM_DAYS;
  const stage = gestationDays === null ? age : formatter.formatGestation(gestationDays);
  return (
    <Touchable onPress={onPress}>
      <Card padding="md" style={[styles.card, isSelected && { borderColor: colors.primary }]}>
        <Row gap="sm">
          <Avatar name={name} />
          <Row grow gap="xs" wrap>
            <Column basis={NAME_WIDTH}>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="label" color="textSecondary">
                {joinParts(
                  isPostpartum
                    ? t('banner.postpartum', { count: postpartumDays })
                    : t(`client.fields.typeOptions.${client.type}`),
                  edd && t('clients.due', { date: formatter.formatShortDate(edd) }),
                  client.type === 'newborn' &&
                    client.dob &&
                    t('client.born', { date: formatter.formatShortDate(client.dob) }),
                )}
              </Text>
            </Column>
            {spansWideWindow && (
              <Column style={styles.identifiers}>
                <Text variant="label" color="textSecondary">
                  {client.dob && t('client.born', { date: formatter.formatDate(client.dob) })}
                </Text>
                <Text variant="label" color="textSecondary">
                  {client.phone}
                </Text>
              </Column>
            )}
            <Column
              align="flex-end"
              gap="xs"
              style={[styles.status, spansWideWindow && styles.alignedStatus]}
            >
              <Text variant="labelStrong">{stage}</Text>
              {isInLabor && <Chip label={t('clients.filters.inLabor')} tone="danger" />}
              {client.isInactive ? <Chip label={t('clients.filters.inactive')} /> : null}
              <SyncStateChip syncState={client.syncState} />
              <Slot name="clientBadges" props={{ client }} />
            </Column>
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: 'transparent', paddingVertical: 10, paddingHorizontal: 10 },
  identifiers: { width: '28%' },
  status: { marginLeft: 'auto' },
  alignedStatus: { width: '22%' },
});
