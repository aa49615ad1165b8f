import {ALL_ROLES, FINANCE_ROLES} from './roles.js';
import {removeInvisibleCharacters} from './text.js';

const PRINTABLE_ASCII = /^[ -~]*$/;

const defineDocumentKind = type => ({
  kind: type,
  resourceName: 'documents',
  filter: {type},
  roles: FINANCE_ROLES,
  getTitle: ({number, clientName}) => `${number ?? 'Draft'} · ${clientName}`,
});

// Each kind is a resource's list, narrowed by `filter` and searched by its own `q`.
const SEARCH_KINDS = [
  {
    kind: 'client',
    resourceName: 'clients',
    roles: ALL_ROLES,
    getTitle: client => client.name,
  },
  {
    kind: 'project',
    resourceName: 'projects',
    roles: ALL_ROLES,
    getTitle: project => project.name,
  },
  {
    kind: 'task',
    resourceName: 'tasks',
    roles: ALL_ROLES,
    getTitle: task => task.title,
  },
  defineDocumentKind('invoice'),
  defineDocumentKind('quote'),
  defineDocumentKind('credit_note'),
  {
    kind: 'receipt',
    resourceName: 'receipts',
    roles: FINANCE_ROLES,
    getTitle: ({voucherNumber, reference, clientName}) =>
      `${voucherNumber ?? reference ?? 'Receipt'} · ${clientName}`,
  },
];

export const findSearchKind = name =>
  SEARCH_KINDS.find(({kind}) => kind === name);

/** Returns the kinds that `member` may search, in the order of the results. */
export const listSearchKinds = member =>
  SEARCH_KINDS.filter(({roles}) => roles.includes(member.role));

/** Removes the invisible characters of a pasted number or reference. Indic text keeps its joiners. */
export function normaliseSearchText(text) {
  const visibleText = removeInvisibleCharacters(text);
  return PRINTABLE_ASCII.test(visibleText) ? visibleText : text.trim();
}
