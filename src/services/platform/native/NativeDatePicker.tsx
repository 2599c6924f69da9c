import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import type { DatePickerProps } from '../types';

function toCalendarDate(localDate: Date): string {
  return moment(localDate).format('YYYY-MM-DD');
}

/** Local noon stays on the same calendar date across daylight saving changes. */
function toLocalNoon(date: string): Date {
  return moment(`${date}T12:00`).toDate();
}

/** The library's component reopens the dialog, and resets its selection, on every render. */
function AndroidDatePicker({ date, onPick, onDismiss }: DatePickerProps): null {
  const [initialDate] = useState(date);
  const handlePick = useEffectEvent(onPick);
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(initialDate),
      onValueChange: (_, picked) => handlePick(toCalendarDate(picked)),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [initialDate]);
  return null;
}

function IosDatePicker({ date, title, onPick, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [selection, setSelection] = useState(() => toLocalNoon(date));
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

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
