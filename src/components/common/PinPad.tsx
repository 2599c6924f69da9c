import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useAction } from '../../hooks/useAction';
import { PIN_LENGTH } from '../../services/session/pin';
import { RADIUS } from '../../styles/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BLANK_KEY = ' ';
const DELETE_KEY = '<';
const TALL_KEY_ROWS = ['123', '456', '789', `${BLANK_KEY}0${DELETE_KEY}`];
const WIDE_KEY_ROWS = [`12345${BLANK_KEY}`, `67890${DELETE_KEY}`];
/** Four rows of keys do not fit in a shorter window, such as a phone's in landscape. */
const MIN_TALL_LAYOUT_HEIGHT = 500;

interface Props {
  /** Called with the last digit. Resolves to the reason for a refusal, or null. */
  onSubmit(pin: string): Promise<string | null>;
}

export function PinPad({ onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isWide = height < Math.min(width, MIN_TALL_LAYOUT_HEIGHT);
  const [digits, setDigits] = useState('');
  const [message, setMessage] = useState<string | null>(null);
  const submission = useAction(async (pin: string) => {
    try {
      setMessage(await onSubmit(pin));
    } finally {
      setDigits('');
    }
  }, setMessage);

  function appendDigit(digit: string): void {
    const pin = (digits + digit).slice(0, PIN_LENGTH);
    setDigits(pin);
    setMessage(null);
    if (pin.length === PIN_LENGTH) {
      submission.run(pin);
    }
  }

  function renderKey(key: string): ReactElement {
    if (key === BLANK_KEY) {
      return <View key={key} style={styles.key} />;
    }
    if (key === DELETE_KEY) {
      return (
        <Touchable
          key={key}
          aria-label={t('pin.deleteDigit')}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon icon={Delete} color="textSecondary" size={26} />
        </Touchable>
      );
    }
    return (
      <Touchable
        key={key}
        disabled={submission.isRunning}
        onPress={() => appendDigit(key)}
        style={[styles.key, { backgroundColor: colors.primarySubtle }]}
      >
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {key}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column align="center" gap="sm">
      <Row
        gap="md"
        paddingY="xs"
        accessible
        role="img"
        aria-label={t('pin.progress', { entered: digits.length, total: PIN_LENGTH })}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <Dot key={index} $isFilled={index < digits.length} />
        ))}
      </Row>
      <Text variant="labelMedium" color="danger" align="center" aria-live="assertive">
        {message ?? ' '}
      </Text>
      {(isWide ? WIDE_KEY_ROWS : TALL_KEY_ROWS).map(row => (
        <Row key={row} gap="sm">
          {[...row].map(renderKey)}
        </Row>
      ))}
    </Column>
  );
}

const Dot = styled.View<{ $isFilled: boolean }>`
  width: 14px;
  height: 14px;
  border-radius: 7px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.primary};
  background-color: ${({ theme, $isFilled }) => theme.colors[$isFilled ? 'primary' : 'transparent']};
`;

const styles = StyleSheet.create({
  key: { width: 76, height: 56, borderRadius: RADIUS.card, alignItems: 'center' },
});
