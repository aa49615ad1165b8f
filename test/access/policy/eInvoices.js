import {FINANCE} from './outcomes.js';
import {withNoInput} from './samples.js';

// A damaged result is reported as a problem, with status 200.
const createResultSample = () => ({
  file: 'Doc No,Signed QR Code\nINV/26-27/0001,eyJhbGci',
});

export const E_INVOICE_POLICY = {
  'GET /gst/e-invoices': [FINANCE, withNoInput],
  'GET /gst/e-invoices/pending': [FINANCE, withNoInput],
  'GET /gst/e-invoices/counts': [FINANCE, withNoInput],
  'POST /gst/e-invoices/results': [FINANCE, createResultSample],
};
