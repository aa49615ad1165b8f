import {z} from 'zod';
import {clientResponse} from './clients.js';
import {listedDocumentResponse} from './documents.js';
import {receiptSummaryResponse} from './ledger.js';
import {projectResponse, taskResponse} from './projects.js';
import {anyObject, defineResponse, id, integer, text} from './values.js';

// These hold the results of other routes, each already filtered by its own response.

export const batchResponse = defineResponse('BatchResults', {
  results: z.array(
    z.object({
      status: integer,
      digest: text.optional(),
      body: anyObject
        .nullish()
        .describe("The response of the read's own route."),
    }),
  ),
});

export const workingSetResponse = defineResponse('WorkingSetChanges', {
  buckets: z.array(
    z.object({
      index: integer,
      digest: text,
      records: z
        .array(anyObject)
        .describe("Records of the resource's own list."),
    }),
  ),
  positions: z.array(
    z
      .object({next: text.nullable(), lastRecord: anyObject.optional()})
      .nullable(),
  ),
});

export const searchResponse = defineResponse('SearchResults', {
  items: z.array(
    z.object({
      kind: text,
      id,
      title: text,
      record: z.union([
        clientResponse,
        projectResponse,
        taskResponse,
        listedDocumentResponse,
        receiptSummaryResponse,
      ]),
    }),
  ),
});
