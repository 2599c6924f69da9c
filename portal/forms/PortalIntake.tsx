import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { IntakeFlow } from '../../src/components/Intake/IntakeFlow';
import { PdfServicesContext } from '../../src/contexts/PdfServicesContext';
import type { Intake } from '../../src/domain/paperwork/intake';
import type { ApiClient } from '../../src/services/api/client';
import { browserPdfServices } from '../services/browserFiles';
import { BrowserPdfView } from '../services/BrowserPdfView';
import { IntakeCloseButton } from './IntakeCloseButton';
import { usePortalActions } from './useOverview';

const PDF_SERVICES = { ...browserPdfServices, PdfView: BrowserPdfView };

interface Props {
  api: ApiClient;
  intake: Intake;
  includesHistory: boolean;
  onClose(): void;
}

/** A default export, for `lazy`: sign-in does not wait for the gesture library. */
export default function PortalIntake({ api, onClose, ...props }: Props): ReactElement {
  // The intake has a history entry, so that the browser's Back closes it and stays in the portal.
  useEffect(() => history.pushState(null, ''), []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <PdfServicesContext value={PDF_SERVICES}>
        <IntakeFlow
          {...props}
          actions={usePortalActions(api)}
          renderExitButton={guard => <IntakeCloseButton guard={guard} onClose={onClose} />}
          onDone={() => {
            history.back();
            onClose();
          }}
        />
      </PdfServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
