import { createInstance } from 'i18next';

import calculator from './en/calculator.json';
import common from './en/common.json';
import csv from './en/csv.json';
import currencies from './en/currencies.json';
import drawing from './en/drawing.json';
import projects from './en/projects.json';
import rooms from './en/rooms.json';
import settings from './en/settings.json';
import sharing from './en/sharing.json';
import spaceTypes from './en/spaceTypes.json';

const namespaces = {
  calculator,
  common,
  csv,
  currencies,
  drawing,
  projects,
  rooms,
  settings,
  sharing,
  spaceTypes,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: namespaces },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt users' names.
  interpolation: { escapeValue: false },
});
