// A match scores the sum of its payer, its fit, its deduction and any penalty.

export const PAYER_SCORES = {
  reportedReference: 60,
  invoiceNumber: 50,
  confirmedBefore: 45,
  name: 40,
  inexactName: 40,
  samePayer: 30,
  sameWords: 30,
  reportedAmount: 22,
  similarName: 20,
  sharedPayer: 20,
  amountOnly: 0,
};

export const FIT_SCORES = {
  recordedReference: 130,
  recordedSameDays: 62,
  namedInvoices: 60,
  recordedSameWeek: 45,
  oneInvoice: 40,
  consecutiveInvoices: 34,
  partOfNamedInvoices: 30,
  scatteredInvoices: 30,
  remittance: 28,
  pairedPart: 26,
  recordedWeeksApart: 20,
  // Among many invoices, some combination fits almost any amount.
  scatteredAmongMany: 17,
  recognisablePart: 16,
  part: 8,
  oldestFirst: 6,
};

/** For a combination that starts with the invoices that the narration names. */
export const TRUNCATED_LIST_BONUS = 8;

export const DEDUCTION_SCORES = {usual: 0, common: -4, rare: -12};

export const PENALTIES = {
  claimedByGuess: -10,
  claimedForCertain: -35,
  paidBeforeInvoice: -16,
  otherUtr: -25,
  wouldOverpay: -18,
  // Smaller than CERTAIN_LEAD, so that dates alone never make one of two equal invoices certain.
  unusualDelay: -13,
  omitsNamedInvoice: -10,
  otherTdsRate: -10,
};

/** A payer with this score is identified, not merely possible. */
export const IDENTIFIED_SCORE = 40;

/** A certain match has this score, and this lead over the next. */
export const CERTAIN_SCORE = 65;
export const CERTAIN_LEAD = 15;

/** Matches further behind the best are not shown. */
export const MAX_ALTERNATIVE_GAP = 35;
