import { createRoot } from 'react-dom/client';
import '../../portal/page.css';
import { App } from '../../src/App';
import { createPreviewServices } from './createPreviewServices';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={createPreviewServices()} />,
);
