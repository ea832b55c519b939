import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

/** Renders the templates in views/. `<%= value %>` is HTML-escaped. */
export const templates = new Eta({
  views: fileURLToPath(new URL('../views', import.meta.url)),
  cache: true,
  autoTrim: false,
  rmWhitespace: true,
});
