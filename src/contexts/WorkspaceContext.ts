import type { Workspace } from '../services/session/workspace';
import { createRequiredContext } from './createRequiredContext';

export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<Workspace>('WorkspaceContext');
