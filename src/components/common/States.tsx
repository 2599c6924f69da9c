import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { describeError } from '../../services/formatting/errors';
import { useIsShortWindow } from '../../styles/useLayoutClass';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { BoundedColumn, Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isShort = useIsShortWindow();
  return (
    <Column justify="center" padding="lg" style={styles.filling}>
      <BoundedColumn $maxWidth={380}>
        <Column align="center" gap="md">
          {!isShort && (
            <IconCircle>
              <Icon icon={icon} size={44} />
            </IconCircle>
          )}
          <Text variant="heading" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          )}
        </Column>
        <Column gap="md" paddingY="lg">
          {children}
        </Column>
      </BoundedColumn>
    </Column>
  );
}

export function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" gap="md" padding="xl" style={styles.filling}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} title={t('common.loadFailed')} message={describeError(t, error)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows the loading or error state until `query` has data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const IconCircle = styled.View`
  width: 112px;
  height: 112px;
  border-radius: 56px;
  border-width: 10px;
  align-items: center;
  justify-content: center;
  border-color: ${({ theme }) => theme.colors.primarySubtle};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const styles = StyleSheet.create({ filling: { flexGrow: 1 } });
