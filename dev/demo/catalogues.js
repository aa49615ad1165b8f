import {completeGstin} from './gstin.js';

const CLIENTS = {
  kaveri: {
    name: 'Kaveri Organics Pvt Ltd',
    contactName: 'Lakshmi Hegde',
    email: 'lakshmi@kaveri.example',
    phone: '98450 12345',
    gstin: completeGstin('29AAGCK7310P1Z'),
    stateCode: '29',
    billingAddress: '17, Sayyaji Rao Road\nMysuru 570001',
  },
  sahyadri: {
    name: 'Sahyadri Logistics Ltd',
    contactName: 'Rohan Kulkarni',
    email: 'payables@sahyadri.example',
    phone: '98220 45678',
    gstin: completeGstin('27AAECS5562Q1Z'),
    stateCode: '27',
    billingAddress: 'Plot 44, MIDC Bhosari\nPune 411026',
  },
  marina: {
    name: 'Marina Health Clinics',
    contactName: 'Dr Kavitha Raman',
    email: 'kavitha@marina.example',
    phone: '94440 98765',
    gstin: completeGstin('33AAQFM2194D1Z'),
    stateCode: '33',
    billingAddress: '9, Cathedral Road\nChennai 600086',
  },
  northstar: {
    name: 'Northstar Learning Pvt Ltd',
    contactName: 'Ankit Malhotra',
    email: 'finance@northstar.example',
    phone: '98110 22334',
    gstin: completeGstin('07AAHCN8847L1Z'),
    stateCode: '07',
    billingAddress: 'B-12, Okhla Phase II\nNew Delhi 110020',
  },
  filterCoffee: {
    name: 'Filter Coffee House',
    contactName: 'Suresh Bhat',
    email: 'suresh@filtercoffee.example',
    phone: '99000 55667',
    stateCode: '29',
    billingAddress: '8th Cross, Malleswaram\nBengaluru 560003',
  },
  rangrez: {
    name: 'रंगरेज़ हस्तशिल्प',
    contactName: 'Pooja Rathore',
    email: 'pooja@rangrez.example',
    gstin: completeGstin('08ABMPR6403H1Z'),
    stateCode: '08',
    billingAddress: '23, Johari Bazaar\nJaipur 302003',
  },
  deccan: {
    name: 'Deccan Print Works',
    stateCode: '36',
    billingAddress: 'Abids, Hyderabad 500001',
    archived: true,
  },
};

const buildService = (name, unit, unitPrice, hsnSac) => ({
  name,
  kind: 'service',
  unit,
  unitPrice,
  hsnSac,
  gstRate: 18,
});

const ITEMS = {
  design: buildService('Product design', 'hour', 2200, '998391'),
  development: buildService('Web development', 'hour', 1800, '998314'),
  identity: buildService('Brand identity', 'project', 120000, '998391'),
  workshop: buildService('Research workshop', 'day', 35000, '998311'),
  hosting: buildService('Hosting and maintenance', 'month', 12500, '998315'),
  brochure: {
    name: 'Printed brochures',
    kind: 'product',
    unit: 'nos',
    unitPrice: '38.50',
    hsnSac: '4901',
    gstRate: 5,
  },
};

async function createRecords(actor, routeName, fieldsByKey) {
  const records = {};
  for (const [key, fields] of Object.entries(fieldsByKey)) {
    records[key] = await actor.callRoute(routeName, fields);
  }
  return records;
}

export const seedCatalogues = async ({team}) => ({
  clients: await createRecords(team.manager, 'post /clients', CLIENTS),
  items: await createRecords(team.manager, 'post /items', ITEMS),
});

/** Builds document lines from `{itemKey: qty}`. */
export const buildLines = (items, quantities) =>
  Object.entries(quantities).map(([key, qty]) => ({
    ...items[key],
    itemId: items[key].id,
    description: items[key].name,
    qty,
  }));
