import './preloadFonts';
import { createRoot } from 'react-dom/client';
import { BaseProviders } from '../src/components/Shell/BaseProviders';
import { AlertProvider } from '../src/contexts/AlertContext';
import { networkTransport } from '../src/services/platform/networkTransport';
import type { BaseServices } from '../src/services/platform/types';
import './page.css';
import { PortalApp } from './PortalApp';
import { BrowserDatePicker } from './services/BrowserDatePicker';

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
