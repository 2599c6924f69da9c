import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Button } from '../../src/components/common/Button';
import { IntakeFlow } from '../../src/components/Intake/IntakeFlow';
import { PdfServicesContext } from '../../src/contexts/PdfServicesContext';
import type { Intake } from '../../src/domain/paperwork/intake';
import type { ApiClient } from '../../src/services/api/client';
import { browserPdfServices } from '../services/browserFiles';
import { BrowserPdfView } from '../services/BrowserPdfView';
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
  const { t } = useTranslation();
  return (
    <GestureHandlerRootView style={styles.root}>
      <PdfServicesContext value={PDF_SERVICES}>
        <IntakeFlow
          {...props}
          actions={usePortalActions(api)}
          renderExitButton={confirmLeave => (
            <Button
              label={t('common.close')}
              variant="text"
              onPress={async () => (await confirmLeave()) && onClose()}
            />
          )}
          onDone={onClose}
        />
      </PdfServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
