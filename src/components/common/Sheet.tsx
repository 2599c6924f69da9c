import X from 'lucide-react-native/icons/x';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertHost } from '../../contexts/AlertContext';
import { CoveredContext } from '../../contexts/CoveredContext';
import { ModalBackHandlersContext } from '../../hooks/useBackButton';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, MaxFontScaleContext } from '../../styles/fontScale';
import { RADIUS, SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a tablet. It is open while it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutClass() === 'compact';
  const isShort = useIsShortWindow();
  const isBottomSheet = isCompact || isShort;
  const [backHandlers] = useState(() => new Set<() => void>());
  if (useContext(CoveredContext)) {
    return null;
  }
  return (
    <Modal
      transparent
      // iOS refuses to present a sheet while the one that it replaces is animating out.
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={() => ([...backHandlers].at(-1) ?? onClose)()}
    >
      <Column grow background="scrim">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.frame,
            isBottomSheet ? styles.bottomFrame : styles.dialogFrame,
            { marginTop: insets.top + (isShort ? SPACING.sm : SPACING.lg) },
          ]}
        >
          <Column
            background="surface"
            style={isBottomSheet ? [styles.sheet, { paddingBottom: insets.bottom }] : styles.dialog}
          >
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <Row style={[styles.header, isShort && styles.shortHeader]}>
                <Column grow>
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                  {subtitle !== undefined && (
                    <Text variant="label" color="textSecondary">
                      {subtitle}
                    </Text>
                  )}
                </Column>
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  color="textSecondary"
                  onPress={onClose}
                />
              </Row>
              <FormScrollView style={styles.body} contentContainerStyle={styles.content}>
                <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
              </FormScrollView>
              {footer ? (
                <Column
                  paddingX="lg"
                  paddingY={isShort ? 'xs' : 'lg'}
                  gap="sm"
                  style={styles.footer}
                >
                  {footer}
                </Column>
              ) : null}
            </MaxFontScaleContext>
          </Column>
        </KeyboardAvoidingView>
        <ModalBackHandlersContext value={backHandlers}>
          <AlertHost />
        </ModalBackHandlersContext>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialogFrame: { paddingHorizontal: SPACING.lg },
  bottomFrame: { justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: 700,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: {
    width: 640,
    maxWidth: '100%',
    flexShrink: 1,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.sheet,
  },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  shortHeader: { paddingTop: SPACING.xs },
  // Yoga gives a growing child all the height available to a content-sized parent.
  body: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
  footer: { paddingTop: SPACING.xs },
});
