import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { RADIUS } from '../../styles/theme';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface AlertOptions {
  title: string;
  message?: string;
  /** Without it the alert only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Props extends AlertOptions {
  onClose(isConfirmed: boolean): void;
}

export function AlertDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  useBackButton(() => onClose(false));
  return (
    <Column
      background="scrim"
      padding="xl"
      align="center"
      justify="center"
      style={StyleSheet.absoluteFill}
    >
      <Column
        role="alertdialog"
        aria-modal
        aria-label={title}
        background="surface"
        padding="xl"
        gap="md"
        style={styles.dialog}
      >
        <Text variant="heading">{title}</Text>
        {message !== undefined && (
          <ScrollView style={styles.message}>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
        )}
        <Row gap="sm" wrap>
          <Button
            label={cancelLabel ?? t(confirmLabel ? 'common.cancel' : 'common.ok')}
            variant={confirmLabel ? 'secondary' : 'primary'}
            onPress={() => onClose(false)}
            grow
          />
          {confirmLabel !== undefined && (
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'dangerFilled' : 'primary'}
              onPress={() => onClose(true)}
              grow
            />
          )}
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '100%', maxWidth: 420, maxHeight: '100%', borderRadius: RADIUS.sheet },
  message: { flexGrow: 0 },
});
