import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { i18n } from '../../src/i18n/i18n';
import { DevApp } from '../DevApp';
import { createBrowserServices } from './browser-services';
import './page.css';

declare global {
  interface Window {
    /** Lets screenshots show the current screen in each language. */
    changePreviewLanguage: (language: string) => Promise<unknown>;
  }
}

// Hides inactive tabs, as on a phone.
enableScreens();

const options = new URLSearchParams(window.location.search);
const services = createBrowserServices(import.meta.env.API_URL, options);

window.changePreviewLanguage = language => i18n.changeLanguage(language);

createRoot(document.getElementById('root')!).render(
  <DevApp services={services} banners={options.get('banners') ?? 'all'} />,
);
