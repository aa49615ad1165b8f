import {REFUSALS} from '@kaambahi/domain/refusals/index';
import {createInstance} from 'i18next';
import _ from 'lodash';
import {initReactI18next} from 'react-i18next';
import auth from './en/auth.json';
import clients from './en/clients.json';
import common from './en/common.json';
import documents from './en/documents.json';
import home from './en/home.json';
import items from './en/items.json';
import menu from './en/menu.json';
import organisation from './en/organisation.json';
import payments from './en/payments.json';

const english = {
  auth,
  clients,
  common,
  documents,
  home,
  items,
  menu,
  organisation,
  payments,
  refusals: _.mapValues(REFUSALS, 'message'),
};

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: {escapeValue: false},
});
