import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { PDF_TYPE, buildFileName, type NamedFile } from '../../domain/files';
import { getFullName } from '../../domain/names';
import { useAction } from '../../hooks/useAction';
import { readRecord } from '../../services/database/recordQueries';
import { checkFileSize } from '../../services/files/errors';
import { useLayoutClass } from '../../styles/useLayoutClass';
import { Button } from '../common/Button';
import { EmailFileSheet } from './EmailFileSheet';
import { useShareFile } from './useShareFile';

export const DOCUMENT_ACTIONS = [
  { name: 'print', icon: Printer },
  { name: 'email', icon: Mail },
  { name: 'export', icon: Share },
] as const;

export type DocumentAction = (typeof DOCUMENT_ACTIONS)[number]['name'];

interface Props {
  /** Names the file and the audit event, such as "Statement". The client's name is added. */
  title: string;
  /** Follows the title in the audit event, such as the sections that the PDF holds. */
  auditDetail?: string;
  clientId: string;
  /** Resolves to null when the user cancelled. */
  buildPdf(): Promise<Uint8Array | null>;
  /** The action that is drawn as the primary button. Default: print. */
  primaryAction?: DocumentAction;
  isDisabled?: boolean;
}

/** Print, Email PDF and Export, each audited. Renders three buttons, for a wrapping row. */
export function DocumentActions({
  title,
  auditDetail,
  clientId,
  buildPdf,
  primaryAction = 'print',
  isDisabled,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const shareFile = useShareFile();
  const isCompact = useLayoutClass() === 'compact';
  const [lastAction, setLastAction] = useState<DocumentAction>();
  const [emailFile, setEmailFile] = useState<NamedFile | null>(null);
  const subject = auditDetail ? `${title} (${auditDetail})` : title;

  const output = useAction(async (action: DocumentAction) => {
    setLastAction(action);
    const client = await readRecord(database, 'clients', clientId);
    const bytes = await buildPdf();
    if (!bytes) {
      return;
    }
    const name = buildFileName(client ? `${title} - ${getFullName(client)}` : title, 'pdf');
    const file = { name, contentType: PDF_TYPE, bytes };
    if (action === 'email') {
      checkFileSize(bytes.length);
      setEmailFile(file);
    } else {
      await shareFile(file, { action, clientId, subject });
    }
  });

  return (
    <>
      {DOCUMENT_ACTIONS.map(({ name, icon }) => (
        <Button
          key={name}
          label={t(`files.actions.${name}`)}
          icon={isCompact ? undefined : icon}
          variant={name === primaryAction ? 'primary' : 'secondary'}
          isBusy={output.isRunning && name === lastAction}
          isDisabled={isDisabled}
          onPress={() => output.run(name)}
          grow
        />
      ))}
      {emailFile && (
        <EmailFileSheet
          file={emailFile}
          subject={subject}
          clientId={clientId}
          onClose={() => setEmailFile(null)}
        />
      )}
    </>
  );
}
