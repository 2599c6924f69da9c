import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** A card's "Edit" action. `label` tells screen readers what it edits. */
export function EditButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('common.edit')}
      accessibilityLabel={label}
      icon={Pencil}
      variant="text"
      onPress={onPress}
    />
  );
}
