export const IMPORT_KINDS = ['clients', 'items', 'invoices'];
