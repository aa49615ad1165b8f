import {match} from 'path-to-regexp';
import {ROUTES} from '../../../server/routes/index.js';

// A button sets each of these to a value of the user's choice, whatever it was before.
const SWITCH_FIELDS = [
  'active',
  'archived',
  'continueFrom',
  'enabled',
  'hsnSac',
  'logoUrl',
  'pdfUrl',
  'signatureUrl',
  'status',
];

const MATCHABLE_ROUTES = ROUTES.map(route => ({
  ...route,
  matchPath: match(`/api${route.path}`),
}));

function findRoute(request) {
  const {pathname} = new URL(request.url());
  return MATCHABLE_ROUTES.find(
    ({method, matchPath}) =>
      method === request.method().toLowerCase() && matchPath(pathname),
  );
}

function findMissingField({method, path, getCreated, getCurrent}, request) {
  if (!getCreated && !getCurrent) {
    return null;
  }
  if (method === 'delete') {
    const {searchParams} = new URL(request.url());
    return searchParams.has('expectedVersion') ? null : 'expectedVersion';
  }
  const body = request.postDataJSON() ?? {};
  if (getCreated) {
    return body.id ? null : 'id';
  }
  const fieldNames = Object.keys(body);
  const isSwitch =
    fieldNames.length > 0 &&
    fieldNames.every(name => SWITCH_FIELDS.includes(name));
  // Inviting a deactivated member again replaces their details on purpose.
  const isReactivation = path === '/members/:id' && body.active;
  return body.expectedVersion || isSwitch || isReactivation
    ? null
    : 'expectedVersion';
}

/** Returns an array that collects the page's creates without `id`, edits and deletes without `expectedVersion`, and unknown fields. */
export function collectRequestProblems(page) {
  const problems = [];
  page.on('request', request => {
    const route = request.method() !== 'GET' && findRoute(request);
    const missingField = route && findMissingField(route, request);
    if (missingField) {
      problems.push(`${request.method()} ${route.path} has no ${missingField}`);
    }
  });
  page.on('response', async response => {
    // A refused read is otherwise hidden behind the cache, or inside a batch.
    if (response.status() === 422 || response.url().endsWith('/batch')) {
      // The body is gone once the page has navigated.
      const text = await response.text().catch(() => '');
      problems.push(...(text.match(/\\"[^"]+" is not a field/g) ?? []));
    }
  });
  return problems;
}
