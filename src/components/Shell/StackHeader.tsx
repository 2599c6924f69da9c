import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { DetailHeader } from '../common/Headers';
import { SyncStrip } from './SyncStrip';

type Props = ComponentProps<typeof DetailHeader> & { hasBackButton?: boolean };

/** The header of a pushed screen, with its back button and the sync strip. */
export function StackHeader({ hasBackButton = true, ...props }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <DetailHeader onBack={hasBackButton ? () => navigation.goBack() : undefined} {...props} />
      <SyncStrip />
    </>
  );
}
