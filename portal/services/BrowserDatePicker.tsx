import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { Sheet } from '../../src/components/common/Sheet';
import type { DatePickerProps } from '../../src/services/platform/types';
import { FONTS, RADIUS, SPACING } from '../../src/styles/theme';

const INPUT_STYLE = {
  font: `16px ${FONTS.regular}`,
  padding: SPACING.sm,
  borderRadius: RADIUS.control,
  borderWidth: 1,
};

export function BrowserDatePicker({
  date,
  title,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(date);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={!selection}
          onPress={() => onPick(selection)}
        />
      }
    >
      <input
        type="date"
        aria-label={title}
        value={selection}
        onChange={event => setSelection(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
