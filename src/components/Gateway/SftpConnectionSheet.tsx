import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShowAlert } from '../../contexts/AlertContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { listFields, type FormSection } from '../../domain/fields/definition';
import {
  SFTP_DEFAULTS,
  SFTP_SERVER_SECTION,
  createSftpRule,
  isValidHost,
  toSftpSettings,
} from '../../domain/gateways/sftpForm';
import type { Schemas } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { ApiError } from '../../services/api/client';
import { fetchHostKeyFingerprint } from '../../services/api/gateways';
import { UserFacingError } from '../../services/formatting/errors';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { FormProblemSummary } from '../Form/FormProblemSummary';
import { FormSections } from '../Form/FormSections';
import { useFieldForm } from '../Form/useFieldForm';

interface Props {
  title: string;
  sections: readonly FormSection[];
  /** Null for a new connection. */
  options: Schemas['SftpOptions'] | null;
  onSave(settings: Schemas['SftpSettings']): Promise<void>;
  onClose(): void;
}

/** Keeps no form draft, because the inputs hold secrets. */
export function SftpConnectionSheet({
  title,
  sections,
  options,
  onSave,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const showAlert = useShowAlert();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const form = useFieldForm({
    fields: listFields(sections),
    baseValues: options ?? SFTP_DEFAULTS,
    rules: [createSftpRule(options)],
  });
  const { isDirty } = useFormState({ control: form.hookForm.control });

  const lookup = useAction(async () => {
    setErrorMessage(null);
    const { host, port } = form.getValues();
    if (!isValidHost(host) || typeof port !== 'number') {
      throw new UserFacingError(t('gateway.problems.address'));
    }
    try {
      form.setValues({ hostKeyFingerprint: await fetchHostKeyFingerprint(api, { host, port }) });
    } catch (error) {
      const isUnreachable = error instanceof ApiError && error.code === 'gateway_unavailable';
      throw isUnreachable ? new UserFacingError(t('gateway.failures.unreachable')) : error;
    }
  }, setErrorMessage);

  const saving = useAction(async () => {
    setErrorMessage(null);
    const values = await form.validate();
    try {
      await (values && onSave(toSftpSettings(values)));
    } catch (error) {
      const isBadKey = error instanceof ApiError && error.field === 'privateKey';
      throw isBadKey ? new UserFacingError(t('gateway.problems.privateKey')) : error;
    }
  }, setErrorMessage);

  const closing = useAction(async () => {
    const mayClose =
      !isDirty ||
      (await showAlert({
        title: t('form.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('form.keepEditing'),
        isDestructive: true,
      }));
    return mayClose && onClose();
  });

  const footer = (
    <>
      <FormProblemSummary form={form} />
      {errorMessage !== null && <Notice isStrip tone="danger" message={errorMessage} />}
      <Button label={t('gateway.save')} onPress={saving.run} isBusy={saving.isRunning} />
    </>
  );
  return (
    <Sheet title={title} subtitle={t('gateway.sftp')} onClose={closing.run} footer={footer}>
      <FormSections
        form={form}
        sections={sections}
        isPlain
        getHints={() => ({
          hostKeyFingerprint: t('gateway.hints.fingerprint'),
          password: t(options ? 'gateway.hints.storedSecret' : 'gateway.hints.password'),
          privateKey: t('gateway.hints.privateKey'),
          archiveDirectory: t('gateway.hints.archive'),
        })}
        renderSectionFooter={section =>
          section === SFTP_SERVER_SECTION && (
            <Row>
              <Button
                label={t('gateway.fetchFingerprint')}
                variant="secondary"
                onPress={lookup.run}
                isBusy={lookup.isRunning}
              />
            </Row>
          )
        }
      />
    </Sheet>
  );
}
