import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, TextInput, type TextInputProps, type View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ActivityContext } from '../../contexts/ActivityContext';
import { MaxFontScaleContext } from '../../styles/fontScale';
import { FONTS, RADIUS, SIZE, SPACING } from '../../styles/theme';
import { RevealContext } from './FormScrollView';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconComponent;
  unit?: string;
  trailing?: ReactNode;
  hasError?: boolean;
  isDisabled?: boolean;
  isStrong?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

function useRevealAboveKeyboard(isFocused: boolean): Ref<ComponentRef<typeof View>> {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const revealView = useContext(RevealContext);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const revealBox = (): void => {
      if (viewRef.current) {
        revealView(viewRef.current);
      }
    };
    if (Keyboard.isVisible()) {
      revealBox();
    }
    const subscription = Keyboard.addListener('keyboardDidShow', revealBox);
    return () => subscription.remove();
  }, [isFocused, revealView]);
  return viewRef;
}

export function TextBox({
  label,
  icon,
  unit,
  trailing,
  hasError,
  isDisabled,
  isStrong,
  onChangeText,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  const recordActivity = useContext(ActivityContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRevealAboveKeyboard(isFocused);
  const idleColor = isDisabled ? colors.divider : colors.inputBorder;
  const activeColor = hasError ? colors.danger : colors.primary;
  const isActive = hasError || isFocused;
  return (
    <Row
      ref={boxRef}
      background={isDisabled ? 'primarySubtle' : 'surface'}
      gap="sm"
      style={[
        styles.box,
        { borderColor: isActive ? activeColor : idleColor },
        isActive && { boxShadow: `0px 0px 0px 1px ${activeColor}` },
        trailing ? styles.boxWithTrailing : null,
      ]}
    >
      {icon && <Icon icon={icon} color="textSecondary" size={20} />}
      <TextInput
        aria-label={label}
        editable={!isDisabled}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={maxFontScale}
        disableFullscreenUI
        // An iOS number pad gets a dismiss button only with a return key type.
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        // A multiline box grows. Unless it can scroll itself, iOS scrolls the form to its caret.
        scrollEnabled={false}
        {...inputProps}
        onChangeText={text => {
          recordActivity();
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { color: colors.text },
          isStrong && styles.strong,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {unit !== undefined && (
        <Text variant="label" color="textSecondary">
          {unit}
        </Text>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
  },
  boxWithTrailing: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.control - 2,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  strong: { fontFamily: FONTS.bold, fontSize: 18 },
  multiline: {
    minHeight: 96,
    paddingVertical: SPACING.sm,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
