import { useDocumentOptions } from '../../components/Files/useDocumentOptions';
import { useFormatter } from '../../contexts/RegionalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { toInstant } from '../../domain/dates';
import type { Client } from '../../domain/records';
import type { PrintContext } from '../../services/pdf/chart/createPrinter';

export function usePrintContext(): (title: string, client: Client) => PrintContext {
  const services = useServices();
  const formatter = useFormatter();
  const { database, readFile } = useWorkspace();
  const buildOptions = useDocumentOptions();
  return (title, client) => ({
    services,
    database,
    formatter,
    readFile,
    options: buildOptions(title, client),
    now: toInstant(services.clock.now()),
  });
}
