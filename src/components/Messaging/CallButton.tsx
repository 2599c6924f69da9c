import Phone from 'lucide-react-native/icons/phone';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { UserFacingError } from '../../services/formatting/errors';
import { Button } from '../common/Button';

interface Props {
  phone: string;
  variant?: ComponentProps<typeof Button>['variant'];
  grow?: boolean;
}

export function CallButton({ phone, variant = 'text', grow }: Props): ReactElement {
  const { t } = useTranslation();
  const call = useAction(() =>
    // Only the first number is dialed: digits of an extension or a note would corrupt it.
    Linking.openURL(
      `tel:${phone.match(/\+?\d[\d\s().-]*/)?.[0].replace(/[^\d+]/g, '') ?? ''}`,
    ).catch(() => {
      throw new UserFacingError(t('messaging.cannotCall', { phone }));
    }),
  );
  return (
    <Button
      label={t('messaging.call', { phone })}
      icon={Phone}
      variant={variant}
      onPress={call.run}
      grow={grow}
    />
  );
}
