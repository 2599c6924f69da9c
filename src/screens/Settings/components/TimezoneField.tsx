import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/common/Icon';
import { Column } from '../../../components/common/Layout';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { TextBox } from '../../../components/common/TextBox';
import { useServices } from '../../../contexts/ServicesContext';
import { formatInstant, toInstant } from '../../../domain/dates';
import { getTimezoneCity, searchTimezones } from '../../../domain/timezones';

const RESULT_LIMIT = 20;

interface Props {
  timezone: string;
  /** Absent when the field is read-only. */
  onChange?(timezone: string): void;
}

export function TimezoneField({ timezone, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [query, setQuery] = useState<string | null>(null);
  const matches = searchTimezones(query ?? '').slice(0, RESULT_LIMIT);

  function describeTimezone(name: string): { title: string; subtitle: string } {
    const time = formatInstant(toInstant(clock.now()), name, 'HH:mm z');
    return { title: getTimezoneCity(name), subtitle: t('practiceSettings.timeNow', { time }) };
  }

  return (
    <Column>
      <Text variant="label" color="textSecondary">
        {t('practice.fields.timezone')}
      </Text>
      <ListRow
        icon={Globe}
        {...describeTimezone(timezone)}
        onPress={onChange && (() => setQuery(''))}
      />
      {query !== null && (
        <Sheet title={t('practice.fields.timezone')} onClose={() => setQuery(null)}>
          <TextBox
            label={t('practiceSettings.searchTimezones')}
            placeholder={t('practiceSettings.searchTimezones')}
            icon={Search}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
          />
          <DividedList>
            {matches.map(name => (
              <ListRow
                key={name}
                {...describeTimezone(name)}
                trailing={name === timezone && <Icon icon={Check} />}
                onPress={() => {
                  onChange?.(name);
                  setQuery(null);
                }}
              />
            ))}
          </DividedList>
          {matches.length === 0 && (
            <Text color="textSecondary">{t('practiceSettings.noTimezone')}</Text>
          )}
        </Sheet>
      )}
    </Column>
  );
}
