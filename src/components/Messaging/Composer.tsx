import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ActivityContext } from '../../contexts/ActivityContext';
import { MAX_CHAT_LENGTH } from '../../domain/messaging/thread';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '../../styles/fontScale';
import { RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { BoundedColumn, Column, Divider, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const MAX_INPUT_HEIGHT = 144;

interface Props {
  text: string;
  onChangeText(text: string): void;
  onSend(): void;
  isUrgent?: boolean;
  /** A control before the text box. */
  leading?: ReactNode;
  /** Shown above the text box. */
  children?: ReactNode;
}

export function Composer({
  text,
  onChangeText,
  onSend,
  isUrgent,
  leading,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const recordActivity = useContext(ActivityContext);
  const [contentHeight, setContentHeight] = useState(0);
  const isTooLong = text.length > MAX_CHAT_LENGTH;
  const canSend = text.trim() !== '' && !isTooLong;
  const activeColor = isUrgent ? colors.danger : colors.primary;
  // With a fixed height, iOS never reports a new content size.
  const minHeight = Math.min(Math.max(text ? contentHeight : 0, SIZE.control), MAX_INPUT_HEIGHT);
  return (
    <Column background="surface">
      <Divider />
      <BoundedColumn $maxWidth={SIZE.formWidth}>
        <Column paddingX="md" paddingY="sm" gap="xs">
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
          {isTooLong && (
            <Text role="alert" variant="label" color="danger">
              {t('validation.tooLong', { limit: MAX_CHAT_LENGTH })}
            </Text>
          )}
          <Row gap="sm" align="flex-end">
            {leading}
            <TextInput
              aria-label={t('messaging.composerLabel')}
              placeholder={t('messaging.composerPlaceholder')}
              placeholderTextColor={colors.textSecondary}
              keyboardAppearance={scheme}
              maxFontSizeMultiplier={2}
              multiline
              disableFullscreenUI
              value={text}
              onChangeText={value => {
                recordActivity();
                onChangeText(value);
              }}
              onContentSizeChange={event => setContentHeight(event.nativeEvent.contentSize.height)}
              style={[
                styles.input,
                {
                  minHeight,
                  color: colors.text,
                  boxShadow: `inset 0px 0px 0px 1px ${colors.inputBorder}`,
                },
              ]}
            />
            <Touchable
              aria-label={t(isUrgent ? 'messaging.sendUrgent' : 'messaging.send')}
              disabled={!canSend}
              onPress={onSend}
              style={[styles.send, { backgroundColor: canSend ? activeColor : colors.divider }]}
            >
              <Icon icon={SendHorizontal} color={canSend ? 'onPrimary' : 'textSecondary'} />
            </Touchable>
          </Row>
        </Column>
      </BoundedColumn>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.pill,
    textAlignVertical: 'top',
  },
  send: {
    width: SIZE.control,
    height: SIZE.control,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
  },
});
