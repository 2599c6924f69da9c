import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import type { IntakeActions, IntakeClient, IntakeTemplate } from '../../domain/paperwork/intake';
import { useAction } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { QueryState } from '../common/States';
import { useTemplatePdf, type LoadedTemplate } from '../Pdf/useTemplatePdf';
import { SigningView } from '../Signing/SigningView';
import { useSigningForm, type DraftOptions } from '../Signing/useSigningForm';
import type { StepGuard } from './IntakeHeader';

const UNGUARDED: StepGuard = { confirmLeave: async () => true, hasUnsavedInput: () => false };

interface Props extends DraftOptions {
  renderHeader(guard: StepGuard): ReactNode;
  template: IntakeTemplate;
  client: IntakeClient;
  actions: IntakeActions;
  onBack?(): void;
  onSkip(): void;
  onSigned(): void;
}

export function DocumentStep(props: Props): ReactElement {
  const { t } = useTranslation();
  const { renderHeader, template, actions, onSkip } = props;
  const query = useTemplatePdf(template.id, () => actions.loadTemplateFile(template));
  if (query.data) {
    return <LoadedDocumentStep {...props} loaded={query.data} />;
  }
  return (
    <Screen
      header={renderHeader(UNGUARDED)}
      footer={
        query.isError && (
          <Button label={t('signing.skip')} variant="secondary" onPress={onSkip} grow />
        )
      }
    >
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

function LoadedDocumentStep({
  renderHeader,
  template,
  client,
  actions,
  loaded,
  onBack,
  onSkip,
  onSigned,
  ...draftOptions
}: Props & { loaded: LoadedTemplate }): ReactElement {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const form = useSigningForm(template, loaded, client, draftOptions);
  const finish = useAction(async () => {
    await actions.saveSigning(await form.buildSigning());
    onSigned();
  });

  async function confirmLeave(): Promise<boolean> {
    const question = {
      title: t('signing.leaveTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('signing.leave'),
    };
    return !finish.isRunning && (!form.isDirty || showAlert(question));
  }

  const leaveButtons = (
    <>
      {onBack && (
        <Button
          label={t('common.back')}
          variant="secondary"
          onPress={async () => (await confirmLeave()) && onBack()}
        />
      )}
      <Button
        label={t('signing.skip')}
        variant="text"
        onPress={async () => (await confirmLeave()) && onSkip()}
      />
    </>
  );
  const header = renderHeader({ confirmLeave, hasUnsavedInput: () => form.isDirty });
  return (
    <SigningView
      header={header}
      pdf={loaded.pdf}
      form={form}
      finish={finish}
      leaveButtons={leaveButtons}
    />
  );
}
