import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { listFields } from '../../domain/fields/definition';
import {
  SFTP_DEFAULTS,
  SFTP_SERVER_SECTION,
  buildSftpSections,
  createSftpRule,
  isValidHost,
  toSftpSettings,
} from '../../domain/gateways/sftpForm';
import type { Schemas } from '../../domain/records';
import { useAction } from '../../hooks/useAction';
import { ApiError } from '../../services/api/client';
import { fetchHostKeyFingerprint, type SftpConnectionName } from '../../services/api/gateways';
import { UserFacingError } from '../../services/formatting/errors';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import type { FieldForm } from '../Form/useFieldForm';
import { ConnectionCard } from './ConnectionCard';
import { ConnectionSheet } from './ConnectionSheet';

interface Props {
  name: SftpConnectionName;
  title: string;
  /** What the connection is for. */
  description: string;
  /** Also asks for the directory that Pinard uploads to. */
  hasUploads?: boolean;
}

export function SftpConnectionCard({
  name,
  title,
  description,
  hasUploads = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const sections = buildSftpSections(hasUploads);

  function explainError(error: unknown): never {
    const isBadKey = error instanceof ApiError && error.field === 'privateKey';
    throw isBadKey ? new UserFacingError(t('gateway.problems.privateKey')) : error;
  }

  return (
    <ConnectionCard<Schemas['SftpOptions']>
      path={`/gateways/sftp/${name}`}
      title={title}
      description={description}
      fields={listFields(sections).filter(field => field.path !== 'hostKeyFingerprint')}
      renderSheet={({ options, onSave, onClose }) => (
        <ConnectionSheet
          title={title}
          subtitle={t('gateway.sftp')}
          sections={sections}
          baseValues={options ?? SFTP_DEFAULTS}
          rule={createSftpRule(options)}
          onSave={values => onSave(toSftpSettings(values)).catch(explainError)}
          onClose={onClose}
          getHints={() => ({
            hostKeyFingerprint: t('gateway.hints.fingerprint'),
            password: t(options ? 'gateway.hints.storedSecret' : 'gateway.hints.password'),
            privateKey: t('gateway.hints.privateKey'),
            archiveDirectory: t('gateway.hints.archive'),
          })}
          renderSectionFooter={(section, _values, form) =>
            section === SFTP_SERVER_SECTION && <FingerprintLookup form={form} />
          }
        />
      )}
    />
  );
}

function FingerprintLookup({ form }: { form: FieldForm }): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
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
  return (
    <>
      <Row>
        <Button
          label={t('gateway.fetchFingerprint')}
          variant="secondary"
          onPress={lookup.run}
          isBusy={lookup.isRunning}
        />
      </Row>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
