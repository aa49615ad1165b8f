import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {getPayerKey} from './payerKeys.js';

const RRN = '625412345678';
const SBI_PHRASE = 'BY TRANSFER-INB Payment towards Invoice/Bill--';

describe('getPayerKey', () => {
  for (const narration of [
    'NEFT CR-ICIC0000104-RAMESH IYER-TARANG STUDIO-ICICN52026090512',
    'RTGS/SBINR52026090500481264/RAMESH IYER/STATE BANK OF INDIA/',
    'NEFT-ICICN52026090512-RAMESH IYER-Website work',
    'NEFT ICICN52026090512 RAMESH IYER ICIC0000104',
    'BY TRANSFER-NEFT*HDFC0000240*N248261234567890*RAMESH IYER*--',
    `IMPS-${RRN}-RAMESH IYER-UTIB-XXXXXXXX1234-Website`,
    `IMPS/P2A/${RRN}/RAMESHIYER/HDFCBANK/X001234/`,
    `MMT/IMPS/${RRN}/Website work/RAMESH IYER/Kotak Mahindra`,
    `MMT/IMPS/${RRN}/RAMESH IYER/HDFC0000240`,
    `UPI/P2A/${RRN}/Ramesh Iyer/Website/Canara Bank`,
    `UPI/Ramesh Iyer/${RRN}/Website`,
    'INF/INFT/031234567891/Website work/RAMESH IYER',
    'CLG/RAMESH IYER/000123/HDF',
  ]) {
    it(`finds the name in ${narration}`, () => {
      assert.equal(getPayerKey({narration}), 'name:RAMESHIYER');
    });
  }

  for (const [narration, expected] of [
    [
      `UPI/${RRN}/Website work/iyer77@okaxis/Kotak Mahindra /AXI01`,
      'IYER77@OKAXIS',
    ],
    [`UPI/${RRN}/UPI/ramesh.iyer.197/State Bank Of I/SBI01`, 'RAMESH.IYER.197'],
    [`UPI/${RRN}/tarang@icici/iyer77@ybl/Yes Bank`, 'IYER77@YBL'],
    [`UPI/9845012345@ybl/Payment from Ph/YES BANK/${RRN}`, '9845012345@YBL'],
    [
      `UPI-RAMESH IYER-R.IYER-1@OKHDFCBANK-HDFC0000240-${RRN}-UPI`,
      'R.IYER-1@OKHDFCBANK',
    ],
  ]) {
    it(`finds the UPI ID in ${narration}`, () => {
      assert.equal(getPayerKey({narration}), `upi:${expected}`);
    });
  }

  for (const [narration, reference, expected] of [
    [
      SBI_PHRASE,
      'CT00ABCDE1 TRANSFER FROM 30187654321 RAMESH IYER /',
      '30187654321',
    ],
    ['50200087654321-TPT-Website work-RAMESH IYER', null, '50200087654321'],
  ]) {
    it(`finds the account number of ${narration}`, () => {
      assert.equal(getPayerKey({narration, reference}), `account:${expected}`);
    });
  }

  for (const [cause, narration, reference] of [
    ['a stock phrase', SBI_PHRASE],
    ['a stock name', 'NEFT CR-ICIC0000104-CMS VENDOR-TARANG STUDIO'],
    ['a remark', `UPI/${RRN}/Website work//Kotak Mahindra /AXI01`],
    ['a remark that ends a cut narration', `MMT/IMPS/${RRN}/Website work/RAM`],
    ['the payee’s UPI ID in a remark', `UPI/${RRN}/Sent to tarang@icici`],
    ['a masked UPI ID', `UPI/${RRN}/UPI/XXXXXX2345@ybl`],
    ['a bank', 'NEFT CR-CITI0000002-CITI BANK NA-TARANG STUDIO'],
    ['a bank’s name cut short', 'NEFT/KKBKN26248123456/Kotak Mahindra'],
    ['the payee after an empty name', 'NEFT CR-ICIC0000104--TARANG STUDIO'],
    ['a payment gateway', 'NEFT/UTIBN26248123456/RAZORPAY SOFTWARE'],
    [
      'the bank’s pool account',
      'BY TRANSFER-NEFT*HDFC0000240*N2482612',
      'TRANSFER FROM 3199410044308',
    ],
    ['a remark in the name field', 'NEFT-ICICN52026090512-Website work'],
    ['the bank’s own wording', 'NEFT INWARD CREDIT RECEIVED'],
    ['an account type', 'BY TRANSFER FROM SAVINGS'],
    ['a branch', 'CASH DEP KORAMANGALA'],
    ['a clearing centre', 'CHQ DEP - MICR CLG - JAYANAGAR'],
  ]) {
    it(`does not take ${cause} for a payer`, () => {
      assert.equal(getPayerKey({narration, reference}), null);
    });
  }
});
