import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';

/** A card's "Add" action. `label` tells screen readers what it adds. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('history.add')}
      accessibilityLabel={label}
      icon={Plus}
      variant="text"
      onPress={onPress}
    />
  );
}
