import {z} from 'zod';
import {
  anyObject,
  date,
  defineResponse,
  flag,
  id,
  integer,
  mediaUrl,
  money,
  text,
  timestamp,
  url,
} from './values.js';

export const RECORD_SHAPE = {id, orgId: id};

export const RANGE_SHAPE = {from: date, to: date};

export const TAX_SHAPE = {
  taxable: money,
  cgst: money,
  sgst: money,
  igst: money,
};

export const taxTotalsResponse = defineResponse('TaxTotals', {
  ...TAX_SHAPE,
  tax: money,
});

export const countResponse = defineResponse('Count', {count: integer});

export const linkResponse = defineResponse('Link', {url});

export const attachmentResponse = defineResponse('Attachment', {
  url: mediaUrl,
  name: text,
  contentType: text,
  size: integer,
});

export const historyEntryResponse = defineResponse('HistoryEntry', {
  ...RECORD_SHAPE,
  recordId: text,
  action: text,
  details: anyObject,
  memberId: id.nullable(),
  memberName: text.nullable(),
  createdAt: timestamp,
});

export const dependentGroupResponse = defineResponse('DependentGroup', {
  kind: text,
  records: z.array(z.object({id: text, name: text})),
  hasMore: flag,
});

export const healthResponse = defineResponse('Health', {
  status: z.literal('ok'),
});

export const openApiResponse = anyObject.meta({id: 'OpenApiDocument'});
