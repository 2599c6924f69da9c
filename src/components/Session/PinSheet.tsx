import type { ReactElement } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { PinPad } from '../common/PinPad';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { usePinCheck } from './usePinCheck';

interface Props {
  title: string;
  message: string;
  onConfirm(): void;
  onClose(): void;
}

/** Confirms an action with the current user's PIN. */
export function PinSheet({ title, message, onConfirm, onClose }: Props): ReactElement {
  const { profile } = useWorkspace();
  const checkPin = usePinCheck(profile.id, onConfirm);
  return (
    <Sheet title={title} subtitle={profile.userName} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <PinPad onSubmit={checkPin} />
    </Sheet>
  );
}
