import _ from 'lodash';
import {createClient, createItem} from '../../support/billing.js';
import {createInvoiceImport} from '../../support/imports.js';
import {
  ADMIN,
  ADMIN_RECORD,
  FINANCE,
  FINANCE_RECORD,
  PROJECT_RECORD,
  STAFF,
} from './outcomes.js';
import {
  withBody,
  withNewRecord,
  withNoInput,
  withRecord,
  YEAR,
} from './samples.js';

const ITEM = {
  name: 'Audit',
  kind: 'service',
  unit: 'hour',
  unitPrice: 900,
  gstRate: 18,
};

const createInvoiceImportSample = () => ({
  query: {defaultStateCode: '29'},
  file: `Invoice Number,Invoice Date,Customer Name,Total,Balance\n${_.uniqueId('OLD-')},2026-02-20,Malabar Spices,5000,5000`,
});

export const CATALOGUE_POLICY = {
  'GET /clients': [STAFF, withNoInput],
  'GET /clients/counts': [STAFF, withNoInput],
  'GET /clients/duplicates': [
    FINANCE,
    ({client}) => ({query: {name: client.name}}),
  ],
  'POST /clients': [FINANCE, withBody({name: 'Konkan Foods', stateCode: '27'})],
  'GET /clients/:id': [PROJECT_RECORD, withRecord('client')],
  'PATCH /clients/:id': [
    FINANCE_RECORD,
    withNewRecord(createClient, {contactName: 'Lakshmi'}),
  ],
  'GET /clients/:id/open-invoices': [FINANCE_RECORD, withRecord('client')],
  'GET /clients/:id/statement': [
    FINANCE_RECORD,
    withRecord('client', {query: YEAR}),
  ],
  'GET /clients/:id/statement/pdf': [
    FINANCE_RECORD,
    withRecord('client', {query: YEAR}),
  ],

  'GET /items': [FINANCE, withNoInput],
  'GET /items/counts': [FINANCE, withNoInput],
  'POST /items': [FINANCE, withBody(ITEM)],
  'GET /items/:id': [FINANCE_RECORD, withRecord('item')],
  'PATCH /items/:id': [
    FINANCE_RECORD,
    withNewRecord(createItem, {unitPrice: 950}),
  ],

  'GET /imports': [ADMIN, withNoInput],
  'GET /imports/:id': [ADMIN_RECORD, withNewRecord(createInvoiceImport)],
  'POST /imports/:id/undo': [ADMIN_RECORD, withNewRecord(createInvoiceImport)],
  'GET /imports/last-numbers': [FINANCE, withNoInput],
  'POST /imports/clients': [
    FINANCE,
    () => ({
      file: 'Name,State,GSTIN,Email,Phone,Address\nDeccan Looms,Karnataka,,,,',
    }),
  ],
  'POST /imports/items': [
    FINANCE,
    () => ({file: 'Name,Unit,Price,GST Rate,HSN\nHosting,month,500,18,998315'}),
  ],
  'POST /imports/invoices': [FINANCE, createInvoiceImportSample],
};
