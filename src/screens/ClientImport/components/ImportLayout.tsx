import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { BoundedColumn, Column } from '../../../components/common/Layout';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Screen, ScrollContent } from '../../../components/common/Screen';
import { Stepper } from '../../../components/common/Stepper';
import { Text } from '../../../components/common/Text';
import { StackHeader } from '../../../components/Shell/StackHeader';
import { SIZE } from '../../../styles/theme';

const STEP_KEYS = ['file', 'columns', 'review'];

export function ImportStepper({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation();
  const steps = STEP_KEYS.map(key => ({ label: t(`clientImport.steps.${key}`) }));
  return (
    <Card paddingY="md">
      <Stepper steps={steps} currentIndex={stepIndex} />
    </Card>
  );
}

interface Props {
  /** Absent when `children` is a list that scrolls by itself and has the stepper in its header. */
  stepIndex?: number;
  fileName?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportLayout({ stepIndex, fileName, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<StackHeader title={t('clientImport.title')} subtitle={fileName} />}
      footer={footer}
    >
      {stepIndex === undefined ? (
        <BoundedColumn $maxWidth={SIZE.formWidth} style={styles.list}>
          {children}
        </BoundedColumn>
      ) : (
        <ScrollContent maxWidth={SIZE.formWidth}>
          <ImportStepper stepIndex={stepIndex} />
          {children}
        </ScrollContent>
      )}
    </Screen>
  );
}

export function ImportProgress(props: { isWriting: boolean; fraction: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(props.isWriting ? 'clientImport.writing' : 'clientImport.checking');
  return (
    <ImportLayout stepIndex={2}>
      <Card>
        <Column gap="md" paddingY="lg">
          <Text variant="heading" align="center">
            {label}
          </Text>
          <ProgressBar label={label} fraction={props.fraction} />
        </Column>
      </Card>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
