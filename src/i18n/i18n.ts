import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';

export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

export function findSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

/** Each area translates the API error codes of its own routes under "errors". */
function buildNamespaces(areas: Record<string, { errors: object }>) {
  const errors = Object.assign(
    {},
    ...Object.values(areas).map(area => area.errors),
  );
  return { translation: areas, errors };
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: buildNamespaces(en), es: buildNamespaces(es) },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
