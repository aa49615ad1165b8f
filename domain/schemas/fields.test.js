import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {codeField} from './accounts.js';
import {
  dateField,
  emailField,
  gstinField,
  hsnSacField,
  nameField,
  phoneField,
  stateCodeField,
} from './fields.js';
import {amountField, percentField, quantityField} from './numberFields.js';

function describeField(name, field, {accepted, rejected}) {
  describe(name, () => {
    for (const [input, expected] of accepted) {
      it(`parses ${JSON.stringify(input)} as ${expected}`, () =>
        assert.equal(field.parse(input), expected));
    }
    for (const input of rejected) {
      it(`rejects ${JSON.stringify(input)}`, () =>
        assert.equal(field.safeParse(input).success, false));
    }
  });
}

describeField('amountField', amountField, {
  accepted: [
    [1250.5, '1250.50'],
    ['1,23,456.5', '123456.50'],
    ['123,456', '123456.00'],
    [' ₹ 500/- ', '500.00'],
    ['Rs.500', '500.00'],
    ['500 rs', '500.00'],
    ['INR 1,000', '1000.00'],
    ['\u200E500', '500.00'],
    ['.5', '0.50'],
    ['5.', '5.00'],
    ['-0', '0.00'],
    ['10000000000', '10000000000.00'],
  ],
  rejected: [
    '',
    'ten',
    '10%',
    '5323,54',
    '1.234,50',
    '0,500',
    '1e3',
    '-1',
    '1.005',
    '10000000000.01',
    null,
    true,
  ],
});

describeField('quantityField', quantityField, {
  accepted: [
    ['1.500', '1.5'],
    [0.001, '0.001'],
    ['2,000', '2000'],
  ],
  rejected: [0, '1.0005', '₹2', '50%'],
});

describeField('percentField', percentField, {
  accepted: [
    ['18 %', '18'],
    ['18.00', '18'],
    [0.25, '0.25'],
    [0, '0'],
  ],
  rejected: ['', '100.01', '0.125', '₹18'],
});

describeField('gstinField', gstinField, {
  accepted: [
    [' 27 aapfu-0939f 1zv', '27AAPFU0939F1ZV'],
    ['27–AAPFU0939F–1ZV\u200B', '27AAPFU0939F1ZV'],
  ],
  rejected: ['27AAPFU0939F1Z', '27AAPFU0939F1ZVV', 'AAAAPFU0939F1ZV'],
});

describeField('phoneField', phoneField, {
  accepted: [
    ['98765 43210', '+919876543210'],
    ['098765-43210', '+919876543210'],
    ['\u202A+91 98765 43210\u202C', '+919876543210'],
    ['(080) 4123 5678', '+918041235678'],
    ['+1 213 373 4253', '+12133734253'],
  ],
  rejected: ['12345', 'call me', '9876543210, 9876543211'],
});

describeField('emailField', emailField, {
  accepted: [
    [' Asha@Firm.Example ', 'asha@firm.example'],
    ['\u200Basha@firm.example', 'asha@firm.example'],
  ],
  rejected: ['asha', 'asha@firm', 'a@firm.example, b@firm.example'],
});

describeField('codeField', codeField, {
  accepted: [['0123 4567', '01234567']],
  rejected: ['1234567', 'abcdefgh'],
});

describeField('hsnSacField', hsnSacField, {
  accepted: [
    ['4911 10.20', '49111020'],
    ['0901', '0901'],
  ],
  rejected: ['9', '123456789', 'SAC'],
});

describeField('stateCodeField', stateCodeField, {
  accepted: [['07', '07']],
  rejected: [7, '7', '00'],
});

describeField('dateField', dateField, {
  accepted: [['2028-02-29', '2028-02-29']],
  rejected: ['2027-02-29', '07/01/2027', '0027-01-07', '2027-01-07T00:00:00Z'],
});

describeField('nameField', nameField, {
  accepted: [
    [' ಕಾವೇರಿ 🌾 ', 'ಕಾವೇರಿ 🌾'],
    ['दर्\u200Dया', 'दर्\u200Dया'],
  ],
  rejected: ['  ', 'a\0b', 'a\uD800'],
});
