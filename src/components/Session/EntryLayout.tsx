import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../../styles/useLayoutClass';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Logo } from '../common/Logo';
import { Screen, ScrollContent } from '../common/Screen';
import { Text } from '../common/Text';

interface Props {
  title: string;
  message?: string;
  /** Secondary actions, below the card. */
  links?: ReactNode;
  children: ReactNode;
}

/** The centered card of the screens that precede the app. */
export function EntryLayout({ title, message, links, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  return (
    <Screen header={<Column style={{ height: insets.top }} />}>
      <ScrollContent maxWidth={isShort ? 580 : 460}>
        <Column grow />
        {!isShort && (
          <Row gap="md" justify="center" paddingY="sm">
            <Logo size={48} />
            <Text variant="display" color="primary">
              {t('common.appName')}
            </Text>
          </Row>
        )}
        <Card paddingY={isShort ? 'md' : 'xl'} gap="lg">
          <Column gap="xs">
            <Text variant="title" align="center" role="heading">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="textSecondary" align="center">
                {message}
              </Text>
            )}
          </Column>
          {children}
        </Card>
        <Row gap="sm" justify="center" wrap>
          {links}
        </Row>
        <Column grow />
      </ScrollContent>
    </Screen>
  );
}
