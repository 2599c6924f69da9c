import {
  createContext,
  useContext,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from '../../styles/fontScale';
import { SIZE, SPACING } from '../../styles/theme';
import { useIsShortWindow, useLayoutClass } from '../../styles/useLayoutClass';
import { FormScrollView } from './FormScrollView';
import { BoundedColumn, Column, Divider, Row } from './Layout';

const MIN_BODY_HEIGHT = 140;

/** True above a bar that already keeps content clear of the home indicator. */
export const HasBottomBarContext = createContext(false);

interface ScreenProps {
  header?: ReactNode;
  /** Buttons. They stay above the keyboard and inside the safe area. */
  footer?: ReactNode;
  footerWidth?: number;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  footerWidth = SIZE.formWidth,
  children,
}: ScreenProps): ReactElement {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const bottomInset = useContext(HasBottomBarContext) ? 0 : insets.bottom;
  return (
    <Column grow background="background">
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {/* Android draws edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        {/* It scrolls only when large text or the keyboard would leave the body no room. */}
        <FormScrollView
          tabIndex={undefined}
          alwaysBounceVertical={false}
          scrollsToTop={false}
          style={styles.header}
          contentContainerStyle={styles.headerContent}
        >
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{header}</MaxFontScaleContext>
        </FormScrollView>
        <Column grow style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
          {children}
        </Column>
        {footer ? (
          <Column background="surface" style={{ paddingBottom: bottomInset }}>
            <Divider />
            <BoundedColumn $maxWidth={footerWidth}>
              <Row paddingX="md" paddingY={isShort ? 'xs' : 'md'} gap="sm" wrap>
                <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
              </Row>
            </BoundedColumn>
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </Column>
  );
}

interface ScrollContentProps {
  maxWidth?: number;
  children: ReactNode;
  ref?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A scrolling column of cards. */
export function ScrollContent({
  maxWidth = SIZE.contentWidth,
  children,
  ref,
}: ScrollContentProps): ReactElement {
  const padding = useLayoutClass() === 'compact' ? SPACING.md : SPACING.lg;
  return (
    <FormScrollView ref={ref} contentContainerStyle={[styles.content, { padding, maxWidth }]}>
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // The overlap keeps the shadow of a card at the header's edge from being clipped.
  header: { flexGrow: 0, marginBottom: -SPACING.xs },
  headerContent: { paddingBottom: SPACING.xs },
  body: { minHeight: MIN_BODY_HEIGHT },
  content: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: SPACING.md },
});
