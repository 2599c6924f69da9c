import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { QueryState } from '../../src/components/common/States';
import { AccountForm } from '../../src/components/Session/AccountForm';
import { EntryLayout } from '../../src/components/Session/EntryLayout';
import { defineFields, type RecordRule } from '../../src/domain/fields/definition';
import { ApiError } from '../../src/services/api/client';
import { inspectLink, setPassword } from '../services/accountApi';

const MIN_PASSWORD_LENGTH = 10;

const FIELDS = defineFields('portal.password.fields', {
  password: { type: 'password', isRequired: true, width: 'full' },
  confirmation: { type: 'password', isRequired: true, width: 'full' },
});

const checkPassword: RecordRule = ({ password, confirmation }): ReturnType<RecordRule> => {
  if ([...String(password ?? '')].length < MIN_PASSWORD_LENGTH) {
    const parameters = { limit: MIN_PASSWORD_LENGTH };
    return { password: { messageKey: 'portal.password.tooShort', parameters } };
  }
  return password === confirmation
    ? {}
    : { confirmation: { messageKey: 'portal.password.mismatch' } };
};

interface Props {
  linkToken: string;
  /** Called with the new session's token, or with null to go to sign-in. */
  onDone(token: string | null): void;
}

/** The page that an invite or a reset link opens. */
export function PasswordScreen({ linkToken, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['link', linkToken],
    queryFn: () => inspectLink(linkToken),
    staleTime: Infinity,
  });
  if (query.error instanceof ApiError && !query.error.isTransient) {
    const isExpired = query.error.code === 'link_expired';
    return (
      <EntryLayout
        title={t(isExpired ? 'portal.link.expired' : 'portal.link.invalid')}
        message={t('portal.link.message')}
      >
        <Button label={t('portal.link.action')} onPress={() => onDone(null)} />
      </EntryLayout>
    );
  }
  return (
    <QueryState query={query}>
      {({ email, practiceName, hasPassword }) => (
        <EntryLayout
          title={t(hasPassword ? 'portal.password.resetTitle' : 'portal.password.createTitle')}
          message={t('portal.password.message', {
            email,
            practiceName,
            limit: MIN_PASSWORD_LENGTH,
          })}
        >
          <AccountForm
            fields={FIELDS}
            rules={[checkPassword]}
            actionLabel={t('portal.password.action')}
            onSubmit={async ({ password }) =>
              onDone((await setPassword({ token: linkToken, password: String(password) })).token)
            }
          />
        </EntryLayout>
      )}
    </QueryState>
  );
}
