import { createRoot } from 'react-dom/client';
import { App } from '../../app/App';
import { createBrowserDevice } from '../device/browser-device';

const device = await createBrowserDevice();
const container = document.getElementById('root') as HTMLElement;

createRoot(container).render(
  <App device={device} apiUrl={`${window.location.origin}/api`} />,
);
