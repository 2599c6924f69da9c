import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { DividedList, ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { useFormatter } from '../../../contexts/RegionalContext';
import type { ClaimProblem } from '../../../domain/billing/claimProblems';
import type { BillingAccount, ClaimContent, ClaimLine } from '../../../domain/billing/types';
import { ROUTES, useAppNavigation } from '../../../routes/types';
import { joinParts } from '../../../services/formatting/formatter';
import type { ClaimEditorTarget } from './ClaimEditor';

type SheetName = Exclude<ClaimEditorTarget['name'], 'provider'>;

/** The sheet that fixes a field, by the start of its path. The client and lines have screens. */
const SHEETS: [prefix: string, sheet: SheetName][] = [
  ['memberId', 'paymentMethod'],
  ['payer.name', 'paymentMethod'],
  ['payer.', 'payer'],
  ['subscriber.', 'policy'],
  ['practice.', 'practice'],
  ['interchange.', 'interchange'],
  ['originalClaimNumber', 'details'],
];

interface Props {
  account: BillingAccount;
  content: ClaimContent;
  problems: readonly ClaimProblem[];
  /** True once the problems have stopped a submission. */
  isError: boolean;
  onEdit(target: ClaimEditorTarget): void;
}

interface ProblemRow {
  key: string;
  title: string;
  subtitle: string;
  onPress(): void;
}

export function ClaimProblemsCard({
  account,
  content,
  problems,
  isError,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const clientId = account.chart.client.id;

  function describeProblem({ cause, format }: ClaimProblem, name: string): string {
    const label = t(`billing.problems.fields.${name}`);
    return cause === 'invalid'
      ? t('format.labelledValue', { label, value: t(`billing.formats.${format}`) })
      : t(`billing.problems.${cause === 'tooMany' ? `tooMany.${name}` : cause}`, { label });
  }

  function buildLineRow(problem: ClaimProblem, line: ClaimLine, path: string[]): ProblemRow {
    const { chargeId, provider } = line;
    const name = path[path.length - 1];
    if (provider && path[0] === 'provider') {
      return {
        key: `${provider.userId}.${name}`,
        title: describeProblem(problem, name),
        subtitle:
          account.setup.users.find(user => user.id === provider.userId)?.name ?? t('user.unknown'),
        onPress: () => onEdit({ name: 'provider', userId: provider.userId }),
      };
    }
    return {
      key: problem.field,
      title: describeProblem(problem, name),
      subtitle: joinParts(
        line.description,
        line.serviceDate && formatter.formatDate(line.serviceDate),
      ),
      onPress: () =>
        problem.cause === 'claimed'
          ? onEdit({ name: 'charges' })
          : navigation.navigate(ROUTES.charge, { clientId, chargeId }),
    };
  }

  function buildRow(problem: ClaimProblem): ProblemRow {
    const path = problem.field.split('.');
    if (path[0] === 'lines' && path.length > 1) {
      return buildLineRow(problem, content.lines[Number(path[1])], path.slice(2));
    }
    const sheet = SHEETS.find(([prefix]) => problem.field.startsWith(prefix))?.[1] ?? 'charges';
    const isPatient = path[0] === 'patient';
    const name = problem.field === 'diagnosisCodes' ? 'claimDiagnoses' : path[path.length - 1];
    return {
      key: problem.field,
      title: describeProblem(problem, name === 'name' ? `${path[0]}Name` : name),
      subtitle: t(`billing.problems.owners.${isPatient ? 'patient' : sheet}`),
      onPress: () =>
        isPatient ? navigation.navigate(ROUTES.clientForm, { clientId }) : onEdit({ name: sheet }),
    };
  }

  // Lines that share a provider share her problems.
  const rows = [...new Map(problems.map(buildRow).map(row => [row.key, row])).values()];
  return (
    <Card gap="xs">
      <Notice
        key={String(isError)}
        tone={isError ? 'danger' : 'warning'}
        message={t(isError ? 'billing.problems.blocked' : 'billing.problems.title', {
          count: rows.length,
          first: rows[0].title,
        })}
      />
      <DividedList>
        {rows.map(({ key, ...row }) => (
          <ListRow key={key} {...row} />
        ))}
      </DividedList>
    </Card>
  );
}
