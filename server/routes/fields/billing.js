import {CLIENT_FIELDS} from '@kaambahi/domain/schemas/clients';
import {defineFields} from '../../http/fields/visibility.js';
import {COMMENT_FIELDS, PROJECT_PATHS} from './work.js';

const DOCUMENT_PATHS = `id orgId version type status outcome overdue number clientId clientName
  projectId date dueDate validUntil placeOfSupply introHtml terms reason seller.* buyer.* pdfUrl
  lines.itemId lines.description lines.hsnSac lines.unit lines.qty lines.unitPrice lines.gstRate lines.expenseId
  lines.timeLineId lines.minutes lines.inTimesheet lines.taxable lines.tax lines.returnedQty
  timesheetNames.* discount discountPercent subtotal taxTreatment taxSummary.* cgst sgst igst roundOff total
  amountPaid amountTds amountAdjusted amountWrittenOff balance unusedCredit sendStatus sentDate
  irnStatus eInvoice.*
  recurringId sourceQuoteId sourceQuoteNumber replacesId replacedNumber replacementId replacementNumber
  isImported originalInvoiceId originalInvoice.* supplyType taxOption unbilledTax lines.zeroRateKind
  currency exchangeRate subtotalInr totalInr taxSummaryInr.* balanceInr unusedCreditInr reportSign
  poNumber printedPoNumber title stages.name stages.percent printedStages.* stageIndex stage.*`;

const DOCUMENT_FIELDS = defineFields({finance: DOCUMENT_PATHS});

// A payment or an adjustment.
const ALLOCATION_FIELDS = defineFields({
  finance: `id orgId kind clientId clientName invoiceId invoiceNumber receiptId creditNoteId
    creditNoteNumber originalInvoiceId currency amount tds amountInr exchangeGainInr advanceUse.* date
    returnDate method reference reason gatewayLinkId voucherNumber
    voidedAt voidKind voidReason voidDate voidReturnDate voidChargesInr`,
});

const BANK_LINE_PATHS = `id orgId accountSuffix date narration reference amount unmatchedAmount
  status importId clientId clientName payments.* receipts.* suggestions.*`;

const SUGGESTION_PATHS = `kind isCertain isSameTransfer difference correction explanation reasons currency
  allocations.invoiceNumber allocations.invoiceDate`;

export const BILLING_FIELDS_BY_PATH = {
  '/accounting/pack-links': defineFields({
    finance: 'id month recipient expiresAt revokedAt isActive',
  }),
  '/accounting/tally/settings': defineFields({
    finance: 'version ledgerNames.*',
  }),
  '/adjustments': ALLOCATION_FIELDS,
  '/bank-lines': defineFields({finance: BANK_LINE_PATHS}),
  // Its body is one of the line's suggestions.
  '/bank-lines/:id/confirm': defineFields({
    finance: `${BANK_LINE_PATHS} ${SUGGESTION_PATHS}`,
  }),
  '/clients': defineFields({
    everyone: `id orgId name contactName email phone gstin stateCode billingAddress archived
      gstCategory country city pinCode`,
    finance: `${CLIENT_FIELDS.join(' ')} version balanceDue creditOwed unappliedAmount`,
  }),
  '/clients/counts': defineFields({everyone: 'active archived'}),
  '/clients/:id/account-link': defineFields({finance: 'url'}),
  '/clients/:id/email': COMMENT_FIELDS,
  '/clients/:id/reminder-text': defineFields({finance: 'subject text'}),
  '/clients/:id/reminders': COMMENT_FIELDS,
  '/credit-notes': DOCUMENT_FIELDS,
  '/credit-notes/:id/apply': ALLOCATION_FIELDS,
  '/credit-notes/:id/refund': ALLOCATION_FIELDS,
  '/documents': DOCUMENT_FIELDS,
  '/documents/:id/email': COMMENT_FIELDS,
  '/imports/:id': defineFields({
    admin: `id orgId kind fileName memberId memberName createdAt recordCount undoneAt keptCount
      undo.*`,
  }),
  '/invoices': DOCUMENT_FIELDS,
  '/invoices/:id/payment-link': defineFields({finance: 'linkId url'}),
  '/invoices/:id/tds': ALLOCATION_FIELDS,
  '/invoices/:id/write-off': ALLOCATION_FIELDS,
  '/items': defineFields({
    finance: 'id orgId version name kind unit unitPrice hsnSac gstRate active',
  }),
  '/payment-links': ALLOCATION_FIELDS,
  '/payment-reports': defineFields({
    finance: `id orgId linkId clientId clientName invoiceId invoiceNumber invoiceBalance
      replacementId currency amount tds date reference status paymentId receiptId createdAt
      allocations.invoiceId allocations.invoiceNumber allocations.amount allocations.tds`,
  }),
  '/payments': ALLOCATION_FIELDS,
  '/projects/:id/invoice': DOCUMENT_FIELDS,
  '/quotes': DOCUMENT_FIELDS,
  '/quotes/:id/convert': defineFields({
    finance: `${DOCUMENT_PATHS} ${PROJECT_PATHS.everyone} ${PROJECT_PATHS.finance}`,
  }),
  '/quotes/:id/link': defineFields({finance: 'url'}),
  '/receipts': defineFields({
    finance: `id orgId clientId clientName date returnDate method reference currency amount
      originalAmount tds receivedInr chargesInr unapplied refundable isWhole bankLineId replacesId
      voucherNumber voucher.* shares.* items.* refunds.* bankReference openingKind importId importKey
      unappliedInr certificateNumber
      voidedAt voidReason voidDate voidReturnDate`,
  }),
  '/receipts/:id/apply': ALLOCATION_FIELDS,
  '/receipts/:id/email': COMMENT_FIELDS,
  '/receipts/:id/refund': ALLOCATION_FIELDS,
  // A template's lines may be copied from a document.
  '/recurring-rules': defineFields({
    finance: `id orgId version clientId clientName clientStateCode templateDocId frequency
      startDate anchorDay endDate remainingCount autoIssue autoEmail active nextRunDate lastRunDate pausedOn
      unbilledFrom skippedRanges.* createdAt template.projectId template.placeOfSupply
      template.termsDays template.lines.taxable template.lines.tax template.taxOption
      clientGstin clientGstCategory currency`,
  }),
  '/reminder-schedule': defineFields({
    admin: 'version enabled firstAfterDays intervalDays maxCount',
  }),
  '/reminder-schedule/clients': defineFields({admin: 'id isExcluded'}),
};
