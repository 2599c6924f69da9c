import Grid from 'lucide-react-native/icons/grid-3x3';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { Column } from '../../../components/common/Layout';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Text } from '../../../components/common/Text';
import { useMembership } from '../../../queries/practice';
import { updatePreferences } from '../../../shared/redux/preferencesSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/store';
import { PasswordSheet, PinChangeSheet } from './SecretSheets';

const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export function PersonalCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { user } = useMembership();
  const theme = useAppSelector(state => state.preferences.theme);
  const [openSheet, setOpenSheet] = useState<'password' | 'pin' | null>(null);
  return (
    <Card title={t('settings.personal')} gap="none">
      <DividedList>
        <ListRow
          icon={KeyRound}
          title={t('password.change')}
          subtitle={user.email}
          onPress={() => setOpenSheet('password')}
        />
        <ListRow
          icon={Grid}
          title={t('pin.change')}
          subtitle={t('pin.changeSummary')}
          onPress={() => setOpenSheet('pin')}
        />
        <Column gap="sm" paddingY="md">
          <Text variant="button">{t('settings.theme')}</Text>
          <SegmentedControl
            label={t('settings.theme')}
            options={THEME_CHOICES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={value => dispatch(updatePreferences({ theme: value }))}
            track="background"
          />
        </Column>
      </DividedList>
      {openSheet === 'password' && <PasswordSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'pin' && <PinChangeSheet onClose={() => setOpenSheet(null)} />}
    </Card>
  );
}
