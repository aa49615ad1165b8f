import _ from 'lodash';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  return value === false ? '' : _.escape(value);
}

/**
 * A template tag that escapes every value except the result of another `html`
 * template. Arrays are joined. False, null and undefined render nothing.
 */
export const html = (strings, ...values) =>
  new Markup(String.raw({raw: strings}, ...values.map(serializeValue)));

/** Passes `source` into a template unescaped. It must have been sanitised. */
export const toTrustedMarkup = source => new Markup(source);
