import type { Language } from '@ferreteria/contract';

import i18next from 'i18next';
import { prefersEnglish } from '@/device/language';
import * as account from '@/features/account/strings';
import * as auth from '@/features/auth/strings';
import * as branches from '@/features/branches/strings';
import * as cart from '@/features/cart/strings';
import * as catalog from '@/features/catalog/strings';
import * as checkout from '@/features/checkout/strings';
import * as home from '@/features/home/strings';
import * as lists from '@/features/lists/strings';
import * as notifications from '@/features/notifications/strings';
import * as orders from '@/features/orders/strings';
import * as payment from '@/features/payment/strings';
import * as errors from './error-strings';
import * as fieldErrors from './field-error-strings';
import * as ui from './strings';

const sections = {
  account,
  auth,
  branches,
  cart,
  catalog,
  checkout,
  errors,
  fieldErrors,
  home,
  lists,
  notifications,
  orders,
  payment,
  ui,
};

const stringsIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(sections).map(([name, strings]) => [name, strings[language]]),
  ),
});

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof sections]: (typeof sections)[Name]['es'] } };
  }
}

export function deviceLanguage(): Language {
  return prefersEnglish() ? 'en' : 'es';
}

void i18next.init({
  resources: { es: stringsIn('es'), en: stringsIn('en') },
  lng: deviceLanguage(),
  fallbackLng: 'es',
  initAsync: false,
  // React escapes what it renders, and a product's name must never be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

// Mexico groups thousands with commas, as English does and Spain's Spanish does not.
i18next.services.formatter?.add('grouped', (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ','));

export const i18n = i18next;
