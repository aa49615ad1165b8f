import {BILLING_FIELDS_BY_PATH} from './billing.js';
import {COMPANY_FIELDS_BY_PATH} from './company.js';
import {WORK_FIELDS_BY_PATH} from './work.js';

/**
 * The fields of the responses at and below each path. Members receive only those that are listed
 * for `everyone`. A request may send any of them back, and they are ignored unless its body takes them.
 */
const FIELDS_BY_PATH = {
  ...BILLING_FIELDS_BY_PATH,
  ...COMPANY_FIELDS_BY_PATH,
  ...WORK_FIELDS_BY_PATH,
};

function findFields(path) {
  const parentPath = path.slice(0, path.lastIndexOf('/'));
  return (
    FIELDS_BY_PATH[path] ?? (parentPath ? findFields(parentPath) : undefined)
  );
}

export const attachFields = route => ({
  ...route,
  fields: findFields(route.path),
});
