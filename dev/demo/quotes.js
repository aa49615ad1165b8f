import {addDays} from '@kaambahi/domain/calendar';
import {saveQuoteDecision} from '../../server/operations/documents/quoteVisitor.js';
import {buildLines} from './catalogues.js';

const VALIDITY_DAYS = 30;
const ANSWER_DELAY_DAYS = 4;
const TERMS =
  '40% on acceptance, and the rest on delivery. Two rounds of changes are included.';

const QUOTES = [
  {
    daysAgo: 96,
    client: 'filterCoffee',
    quantities: {identity: 1, brochure: 1000},
    introHtml:
      '<h2>A new look for the Jayanagar opening</h2><p>One identity for the shopfront, the menu and the takeaway cups.</p>',
    answer: 'decline',
  },
  {
    daysAgo: 52,
    client: 'rangrez',
    quantities: {design: 30, development: 70},
    introHtml:
      '<h2>An online shop for your block prints</h2><p>Catalogue, UPI checkout and shipping labels, in Hindi and English.</p>',
  },
  {
    daysAgo: 19,
    client: 'northstar',
    quantities: {workshop: 2, design: 48},
    introHtml:
      '<h2>Parent app discovery</h2><p>Two days with parents and teachers, then a prototype to test <b>before the new term</b>.</p>',
    answer: 'accept',
    isInvoiced: true,
  },
  {
    daysAgo: 9,
    client: 'sahyadri',
    quantities: {development: 160, design: 40, hosting: 6},
    introHtml:
      '<h2>Proof of delivery for drivers</h2><p>A signature and a photo at every stop, <i>with or without signal</i>.</p>',
    onlineDecision: {decision: 'accept', poNumber: 'SL/PO/2291'},
  },
  {
    daysAgo: 3,
    client: 'marina',
    quantities: {workshop: 1, design: 60, development: 140},
    discount: 19000,
    introHtml:
      '<h2>Lab reports on the phone</h2>' +
      '<p>Your front desks answer about <b>300 calls a week</b> asking whether a report is ready. We propose to:</p>' +
      '<ul><li>send each report as soon as it is signed</li><li>keep the whole family’s history in one place</li><li>offer a follow-up visit in one tap</li></ul>' +
      '<p>The first clinic goes live in <i>eight weeks</i>.</p>',
  },
  {
    daysAgo: 0,
    client: 'kaveri',
    quantities: {design: 24, brochure: 3000},
    introHtml:
      '<h2>Harvest festival campaign</h2><p>Gift boxes and a brochure for your 40 stockists.</p>',
    isDraft: true,
  },
];

export async function seedQuotes({
  context,
  team: {manager},
  clients,
  items,
  today,
}) {
  for (const quote of QUOTES) {
    const date = addDays(today, -quote.daysAgo);
    const fields = {
      type: 'quote',
      clientId: clients[quote.client].id,
      date,
      validUntil: addDays(date, VALIDITY_DAYS),
      introHtml: quote.introHtml,
      lines: buildLines(items, quote.quantities),
      discount: quote.discount,
      terms: TERMS,
    };
    const {id} = await manager.callRoute('post /documents', fields, date);
    if (!quote.isDraft) {
      await manager.callRoute('post /quotes/:id/send', {id}, date);
    }
    if (quote.answer) {
      await manager.callRoute(
        `post /quotes/:id/${quote.answer}`,
        {id},
        addDays(date, ANSWER_DELAY_DAYS),
      );
    }
    if (quote.onlineDecision) {
      await saveQuoteDecision({...context, orgId: manager.orgId}, id, {
        ...quote.onlineDecision,
        name: clients[quote.client].contactName,
      });
    }
    if (quote.isInvoiced) {
      await manager.callRoute('post /quotes/:id/convert', {
        quoteId: id,
        to: 'invoice',
      });
    }
  }
}
