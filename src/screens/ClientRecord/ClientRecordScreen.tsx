import type { ReactElement } from 'react';
import type { ScreenProps } from '../../routes/types';
import { ClientRecordView } from './ClientRecordView';

export function ClientRecordScreen({ route }: ScreenProps<'ClientRecord'>): ReactElement {
  return <ClientRecordView key={route.params.tab} {...route.params} hasBackButton />;
}
