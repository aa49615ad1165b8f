import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {before, it} from 'node:test';
import _ from 'lodash';
import {ROUTES} from '../../server/routes/index.js';
import {addMember, createAdmin} from '../support/accounts.js';
import {assertFieldError} from '../support/apiClient.js';
import {
  buildLine,
  createDraft,
  createInvoice,
  createItem,
  recordPayment,
} from '../support/billing.js';
import {PNG_BYTES, uploadFile} from '../support/media.js';
import {describeApi} from '../support/suites.js';

// The expected policy, written independently of each route's `roles`.
const PUBLIC_ROUTE =
  /^(GET \/health|POST \/auth\/(code|password|login|refresh))$/;
const FINANCE_ROUTE =
  / \/(documents|invoices|payments|items)|^(POST|PATCH) \/(clients|media)/;
const ADMIN_ROUTE = /^(POST|PATCH) \/members|^PATCH \/organisation/;

const ROUTE_NAMES = ROUTES.map(
  ({method, path}) => `${method.toUpperCase()} ${path}`,
);

const filterRouteNames = pattern =>
  ROUTE_NAMES.filter(name => pattern.test(name));

async function getRouteStatus(api, routeName, id = randomUUID()) {
  const [method, path] = routeName.split(' ');
  const body = method === 'GET' ? undefined : {reason: 'Mistake'};
  return (await api.send(method, path.replace(':id', id), body)).status;
}

describeApi('access', server => {
  let manager;
  let member;
  let outsider;
  let invoice;
  let idsByResource;

  before(async () => {
    const admin = await createAdmin(server);
    manager = await addMember(server, admin, 'manager');
    member = await addMember(server, admin, 'member');
    outsider = await createAdmin(server);
    invoice = await createInvoice(manager);
    idsByResource = {
      clients: invoice.clientId,
      documents: invoice.id,
      invoices: invoice.id,
      items: (await createItem(manager)).id,
      media: _.last((await uploadFile(manager, PNG_BYTES)).split('/')),
      members: member.member.id,
      payments: (await recordPayment(manager, invoice, {amount: 1})).id,
    };
  });

  for (const name of _.difference(
    ROUTE_NAMES,
    filterRouteNames(PUBLIC_ROUTE),
  )) {
    it(`answers 401 to ${name} without a token`, async () => {
      assert.equal(await getRouteStatus(server.anonymous, name), 401);
    });
  }

  for (const name of filterRouteNames(FINANCE_ROUTE)) {
    it(`answers 403 to ${name} by a member`, async () => {
      assert.equal(await getRouteStatus(member, name), 403);
    });
  }

  for (const name of filterRouteNames(ADMIN_ROUTE)) {
    it(`answers 403 to ${name} by anyone but an admin`, async () => {
      assert.equal(await getRouteStatus(manager, name), 403);
      assert.equal(await getRouteStatus(member, name), 403);
    });
  }

  for (const name of filterRouteNames(/:id/)) {
    it(`answers 404 to ${name} by another organisation`, async () => {
      const id = idsByResource[name.split('/')[1]];
      assert.ok(id, `idsByResource has no record for ${name}`);

      assert.equal(await getRouteStatus(outsider, name, id), 404);
    });
  }

  for (const path of [
    '/clients',
    '/documents',
    '/items',
    '/members',
    '/payments',
  ]) {
    it(`lists no ${path} of another organisation`, async () => {
      const {items} = await outsider.get(path);

      assert.deepEqual(_.reject(items, {orgId: outsider.member.orgId}), []);
    });
  }

  it("rejects a payment on another organisation's invoice", () =>
    assert.rejects(recordPayment(outsider, invoice, {amount: 1}), {
      status: 404,
    }));

  it("rejects another organisation's client", () =>
    assertFieldError(
      createDraft(outsider, {clientId: invoice.clientId}),
      'clientId',
    ));

  it("rejects another organisation's item", () =>
    assertFieldError(
      createDraft(outsider, {
        lines: [buildLine({itemId: idsByResource.items})],
      }),
      'lines',
    ));

  it("rejects another organisation's logo", () =>
    assertFieldError(
      outsider.patch('/organisation', {
        logoUrl: `/media/${idsByResource.media}`,
      }),
      'logoUrl',
    ));
});
