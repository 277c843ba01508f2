import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { i18n } from '../../src/i18n/i18n';
import type { BillingService } from '../../src/services/billing/billing-service';
import { DevApp } from '../DevApp';
import { createBrowserServices } from './browser-services';
import './page.css';

declare global {
  interface Window {
    /** Lets screenshots show the current screen in each language. */
    changePreviewLanguage: (language: string) => Promise<unknown>;
    /** Lets a developer set the subscription's status from the console. */
    billing: BillingService;
  }
}

// Hides inactive tabs, as on a phone.
enableScreens();

const options = new URLSearchParams(window.location.search);
const services = createBrowserServices(import.meta.env.API_URL, options);

window.changePreviewLanguage = language => i18n.changeLanguage(language);
window.billing = services.billing;

createRoot(document.getElementById('root')!).render(
  <DevApp services={services} banners={options.get('banners') ?? 'all'} />,
);
