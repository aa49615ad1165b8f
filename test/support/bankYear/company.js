import {addDays} from '@kaambahi/domain/calendar';
import _ from 'lodash';
import {generatePayer} from './narrations.js';

export const YEAR_START = '2026-04-01';

const CLIENT_COUNT = 54;
// Three clients share each first word.
const FIRST_WORDS =
  'Kaveri Sahyadri Marina Northstar Deccan Lotus Malabar Narmada Orion Pragati Ratna Trident Udaya Vindhya Yamuna Zenith Bharat Shree'.split(
    ' ',
  );
const TRADES =
  'Organics Logistics Health Learning Textiles Motors Pharma Realty Exports Foods Technologies Ventures'.split(
    ' ',
  );
const SUFFIXES = [' Pvt Ltd', ' Private Limited', ' LLP', ' Ltd', ''];
const PROPRIETORS = ['Ramesh Iyer', 'Farida Khan', 'Joseph Mathew'];
const RETAINER_FEES = [25_000, 40_000, 50_000, 75_000];

export const toMoney = rupees => rupees.toFixed(2);

function generateClients(random) {
  const {nextBoolean, pickItem} = random;
  const names = new Set();
  while (names.size < CLIENT_COUNT) {
    names.add(
      `${FIRST_WORDS[names.size % FIRST_WORDS.length]} ${pickItem(TRADES)}`,
    );
  }
  return [...names].map((baseName, index) => {
    const name = baseName + pickItem(SUFFIXES);
    const actualTdsRate = pickItem([0, 0, 0, 10, 10, 10, 2]);
    return {
      id: `client-${index}`,
      name,
      payer: generatePayer(PROPRIETORS[index] ?? name, random),
      actualTdsRate,
      tdsRate: actualTdsRate && nextBoolean(0.5) ? actualTdsRate : null,
      retainerFee: nextBoolean(0.3) ? pickItem(RETAINER_FEES) : null,
    };
  });
}

function generateInvoice(client, month, {nextBoolean, pickItem}) {
  const projectFee = nextBoolean(0.4)
    ? 5000 * pickItem(_.range(2, 40))
    : pickItem([1250, 1800, 2200]) * (pickItem(_.range(20, 480)) / 4);
  const subtotal = client.retainerFee ?? projectFee;
  const total = toMoney(Math.round(subtotal * 1.18));
  const day = client.retainerFee ? 0 : pickItem(_.range(28));
  return {
    clientId: client.id,
    date: addDays(YEAR_START, month * 30 + day),
    subtotal: toMoney(subtotal),
    total,
    balance: total,
    amountTds: '0.00',
  };
}

/** Returns clients, and a monthly invoice for each, numbered in date order. */
export function generateCompany(random) {
  const clients = generateClients(random);
  const drafts = clients.flatMap(client =>
    _.times(12, month => generateInvoice(client, month, random)),
  );
  const invoices = _.sortBy(drafts, 'date').map((invoice, index) => {
    const serial = _.padStart(index + 1, 4, '0');
    return {...invoice, id: `invoice-${serial}`, number: `INV/26-27/${serial}`};
  });
  return {clients, invoices};
}
