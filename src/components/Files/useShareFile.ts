import { useServices } from '../../contexts/ServicesContext';
import type { NamedFile } from '../../domain/files';
import { useRecordAccess } from '../Audit/useAccessEvents';

interface Disclosure {
  action: 'print' | 'export';
  clientId?: string;
  /** What the audit log calls the file. */
  subject: string;
}

/** Returns a function that audits a print or export, then hands the file to the system. */
export function useShareFile(): (file: NamedFile, disclosure: Disclosure) => Promise<void> {
  const { fileOutput } = useServices();
  const recordAccess = useRecordAccess();
  return async (file, disclosure) => {
    await recordAccess(disclosure);
    await (disclosure.action === 'print' ? fileOutput.print(file) : fileOutput.share(file));
  };
}
