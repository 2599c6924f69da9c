import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getGreetingName, type Intake } from '../../domain/paperwork/intake';
import { joinParts } from '../../services/formatting/formatter';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { Column, Divider, Row } from '../common/Layout';
import { Stepper } from '../common/Stepper';
import { Text } from '../common/Text';

const MAX_STEPPER_STEPS = 6;

/** Protects the current step's input when the intake is left. */
export interface StepGuard {
  /** Saves or asks, and resolves to whether the step can be left. */
  confirmLeave(): Promise<boolean>;
  hasUnsavedInput(): boolean;
}

export function ProgressBars({ index, count }: { index: number; count: number }): ReactElement {
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: count }, (_, barIndex) => (
        <Column
          key={barIndex}
          grow
          background={barIndex <= index ? 'accent' : 'divider'}
          style={styles.bar}
        />
      ))}
    </Row>
  );
}

interface Props {
  intake: Intake;
  steps: readonly { label: string; isSkipped: boolean }[];
  stepIndex: number;
  exitButton: ReactNode;
}

export function IntakeHeader({ intake, steps, stepIndex, exitButton }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasStepper =
    useLayoutClass() === 'expanded' && steps.length > 1 && steps.length <= MAX_STEPPER_STEPS;
  const { client, practiceName } = intake;
  const greeting = t(client.type === 'newborn' ? 'intake.formsFor' : 'intake.welcome', {
    name: getGreetingName(client),
  });
  const position =
    steps.length > 1 && t('intake.position', { number: stepIndex + 1, total: steps.length });
  return (
    <Column background="surface" style={{ paddingTop: insets.top }}>
      <Row gap="md" paddingX="lg" paddingY="sm" justify="space-between">
        <Column grow={!hasStepper} style={hasStepper && styles.greeting}>
          <Text variant={hasStepper ? 'title' : 'heading'} role="heading" numberOfLines={2}>
            {hasStepper ? greeting : steps[stepIndex].label}
          </Text>
          <Text variant="label" color="textSecondary" numberOfLines={2}>
            {hasStepper ? practiceName : joinParts(greeting, position)}
          </Text>
        </Column>
        {hasStepper && (
          <Column grow paddingY="xs" style={{ maxWidth: steps.length * 190 }}>
            <Stepper steps={steps} currentIndex={stepIndex} />
          </Column>
        )}
        {exitButton}
      </Row>
      <Divider />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: 3 },
  greeting: { maxWidth: 280 },
});
