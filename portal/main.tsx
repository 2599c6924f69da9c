import './preloadFonts';
import { createRoot } from 'react-dom/client';
import { BaseProviders } from '../src/components/Shell/BaseProviders';
import { AlertProvider } from '../src/contexts/AlertContext';
import { i18n } from '../src/locales/i18n';
import { networkTransport } from '../src/services/platform/networkTransport';
import type { BaseServices } from '../src/services/platform/types';
import './page.css';
import { PortalApp } from './PortalApp';
import { BrowserDatePicker } from './services/BrowserDatePicker';

// The staff app's message names a server address, which a client never enters.
i18n.addResource('en', 'translation', 'errors.unreachable', i18n.t('portal.unreachable'));

const services: BaseServices = {
  transport: networkTransport,
  clock: { now: () => Date.now() },
  crashReporter: { report: error => console.error(error) },
  DatePicker: BrowserDatePicker,
};

createRoot(document.getElementById('root') as HTMLElement).render(
  <BaseProviders services={services} themePreference="system">
    <AlertProvider>
      <PortalApp />
    </AlertProvider>
  </BaseProviders>,
);
