import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import type { DatePickerProps } from '../types';

function toCalendarDate(localDate: Date): string {
  return moment(localDate).format('YYYY-MM-DD');
}

export function NativeDatePicker({
  date,
  title,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  // Local noon stays on the same calendar date across daylight saving changes.
  const [selection, setSelection] = useState(() => moment(`${date}T12:00`).toDate());

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="date"
        value={selection}
        onValueChange={(_, picked) => onPick(toCalendarDate(picked))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onPick(toCalendarDate(selection))} />}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        value={selection}
        accentColor={theme.colors.primary}
        themeVariant={theme.scheme}
        onValueChange={(_, picked) => setSelection(picked)}
      />
    </Sheet>
  );
}
