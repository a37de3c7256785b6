import {createRoot} from 'react-dom/client';
import App from '../App';
import {createAppStore} from '../src/store/createAppStore';
import {subscribeToNotificationEvents} from '../src/store/thunks/notificationThunks';
import ControlPanel from './preview/ControlPanel';
import {createPreviewControls} from './preview/createPreviewControls';
import {createPreviewServices} from './preview/createPreviewServices';
import {emulateFontScale} from './preview/emulateFontScale';
import {installPhoneApis} from './preview/installPhoneApis';

const startPreview = async () => {
  const phoneElement = document.getElementById('phone');
  const fontScale = new URLSearchParams(location.search).get('fontScale');
  installPhoneApis();
  if (fontScale) {
    emulateFontScale(phoneElement, Number(fontScale));
  }

  const services = await createPreviewServices();
  const store = createAppStore(services);
  store.dispatch(subscribeToNotificationEvents());
  const controls = createPreviewControls(services, store);

  createRoot(phoneElement).render(<App services={services} store={store} />);
  createRoot(document.getElementById('panel')).render(
    <ControlPanel controls={controls} services={services} />,
  );
  // For the browser tests and the console.
  window.sandglowPreview = {...controls, services, store};
};

startPreview();
