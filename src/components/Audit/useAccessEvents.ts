import { useCallback, useContext, useEffect } from 'react';
import { CoveredContext } from '../../contexts/CoveredContext';
import { useServices } from '../../contexts/ServicesContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { buildAccessEvent, type AccessEvent } from '../../domain/accessEvents';
import { MINUTE_MS } from '../../domain/dates';
import type { Workspace } from '../../services/session/workspace';

/** Moving between the screens of one chart counts as one view. */
const VIEW_WINDOW_MS = 10 * MINUTE_MS;

const lastViews = new WeakMap<Workspace, { clientId: string; atMs: number }>();

/** Returns a function that queues an audit event. Await it before data leaves the device. */
export function useRecordAccess(): (event: AccessEvent) => Promise<void> {
  const workspace = useWorkspace();
  return useCallback(event => workspace.write([buildAccessEvent(event)]), [workspace]);
}

/** Queues a `view` event when the chart of `clientId` is shown. */
export function useChartViewEvent(clientId: string | undefined): void {
  const workspace = useWorkspace();
  const { clock, crashReporter } = useServices();
  const recordAccess = useRecordAccess();
  const isCovered = useContext(CoveredContext);
  useEffect(() => {
    const lastView = lastViews.get(workspace);
    const isSameView =
      lastView?.clientId === clientId && clock.now() - (lastView?.atMs ?? 0) < VIEW_WINDOW_MS;
    if (clientId && !isCovered && !isSameView) {
      lastViews.set(workspace, { clientId, atMs: clock.now() });
      recordAccess({ action: 'view', clientId }).catch(crashReporter.report);
    }
  }, [clientId, clock, crashReporter, isCovered, recordAccess, workspace]);
}
