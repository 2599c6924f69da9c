import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FilePen from 'lucide-react-native/icons/file-pen';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/common/Icon';
import { useShowAlert } from '../../contexts/AlertContext';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { buildClaimContent } from '../../domain/billing/claimContent';
import type { ClaimProblem } from '../../domain/billing/claimProblems';
import {
  buildClaimCommand,
  buildCorrection,
  findSubmissionProblems,
  getClaimState,
  getCorrectionId,
  type ClaimState,
} from '../../domain/billing/claims';
import type { BillingAccount, Claim, ClaimContent } from '../../domain/billing/types';
import { buildDelete } from '../../domain/mutations';
import { useAction } from '../../hooks/useAction';
import { readBillingAccount } from '../../services/database/billingQueries';
import type { ClaimEditorTarget } from './components/ClaimEditor';

const ICONS = {
  submit: Send,
  release: Send,
  markSent: Mail,
  markReceived: CircleCheck,
  correct: FilePen,
  openCorrection: FilePen,
  enterRemittance: Banknote,
  enterStatus: ClipboardPen,
  delete: Trash,
};
type ActionName = keyof typeof ICONS;

/** The primary action of each state, then the others. */
const STATE_ACTIONS: Record<ClaimState, [ActionName | null, ...ActionName[]]> = {
  draft: ['submit', 'markSent', 'delete'],
  pending: [null, 'correct'],
  held: ['release', 'markReceived'],
  submitted: [null, 'enterRemittance', 'enterStatus', 'correct'],
  accepted: [null, 'enterRemittance', 'enterStatus', 'correct'],
  rejected: ['correct', 'enterRemittance', 'enterStatus'],
  denied: ['correct', 'enterRemittance', 'enterStatus'],
  paid: [null, 'enterRemittance', 'enterStatus', 'correct'],
  replaced: ['openCorrection'],
};

interface ClaimAction {
  label: string;
  icon: IconComponent;
  run(): void;
}

export interface ClaimCallbacks {
  onOpenCorrection(correctionId: string): void;
  onDeleted(): void;
}

interface Options extends ClaimCallbacks {
  account: BillingAccount;
  claim: Claim;
  content: ClaimContent;
  onEdit(target: ClaimEditorTarget): void;
  /** Called when problems stop a submission. */
  onBlocked(): void;
}

export function useClaimActions({
  account,
  claim,
  content,
  onEdit,
  onBlocked,
  onOpenCorrection,
  onDeleted,
}: Options): {
  problems: ClaimProblem[];
  hasTriedSubmit: boolean;
  primaryAction: ClaimAction | null;
  otherActions: ClaimAction[];
} {
  const { t } = useTranslation();
  const showAlert = useShowAlert();
  const workspace = useWorkspace();
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const correctionId = getCorrectionId(claim.id);

  function confirmAction(name: ActionName): Promise<boolean> {
    return showAlert({
      title: t(`billing.claim.confirmations.${name}.title`),
      message: t(`billing.claim.confirmations.${name}.message`),
      confirmLabel: t(`billing.claim.confirmations.${name}.confirm`),
      isDestructive: name === 'delete',
    });
  }

  async function submitClaim(isManual: boolean): Promise<void> {
    // The screen can lag behind the latest write, which may be an edit or an earlier tap.
    const storedAccount = await readBillingAccount(workspace.database, claim.clientId);
    const draft = storedAccount?.claims.find(({ id }) => id === claim.id);
    if (!storedAccount || !draft || draft.content) {
      return;
    }
    const body = { content: buildClaimContent(storedAccount, draft), isManual };
    if (findSubmissionProblems(storedAccount, draft, body.content, isManual).length > 0) {
      setHasTriedSubmit(true);
      onBlocked();
    } else if (!isManual || (await confirmAction('markSent'))) {
      await workspace.write([buildClaimCommand('submit', draft, body)]);
    }
  }

  async function openCorrection(): Promise<void> {
    if (!account.claims.some(({ id }) => id === correctionId)) {
      await workspace.write([buildCorrection(claim)]);
    }
    onOpenCorrection(correctionId);
  }

  const handlers: Record<ActionName, () => unknown> = {
    submit: () => submitClaim(false),
    markSent: () => submitClaim(true),
    correct: openCorrection,
    openCorrection,
    enterRemittance: () => onEdit({ name: 'remittance' }),
    enterStatus: () => onEdit({ name: 'status' }),
    release: async () =>
      (await confirmAction('release')) &&
      workspace.write([buildClaimCommand('release', claim, {})]),
    markReceived: async () =>
      (await confirmAction('markReceived')) &&
      workspace.write([buildClaimCommand('status', claim, { status: 'submitted' })]),
    async delete() {
      if (await confirmAction('delete')) {
        await workspace.write([buildDelete('claims', claim)]);
        onDeleted();
      }
    },
  };
  const action = useAction(async (name: ActionName) => handlers[name]());
  const buildAction = (name: ActionName): ClaimAction => ({
    label: t(`billing.claim.actions.${name}`),
    icon: ICONS[name],
    run: () => action.run(name),
  });
  const [primaryName, ...otherNames] = STATE_ACTIONS[getClaimState(claim)];
  return {
    problems: claim.content ? [] : findSubmissionProblems(account, claim, content, false),
    hasTriedSubmit,
    primaryAction: primaryName && buildAction(primaryName),
    otherActions: otherNames.map(buildAction),
  };
}
