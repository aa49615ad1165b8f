import {ALL_ROLES} from '@kaambahi/domain/roles';
import {idField} from '@kaambahi/domain/schemas/fields';
import {createIntegerField} from '@kaambahi/domain/schemas/numberFields';
import {createListField} from '@kaambahi/domain/schemas/parsing';
import {weekIdField} from '@kaambahi/domain/schemas/timesheetWeeks';
import {
  BUCKET_COUNT,
  MAX_BATCH_SIZE,
  MAX_RECENT_ID_COUNT,
} from '@kaambahi/domain/sync';
import _ from 'lodash';
import {z} from 'zod';
import {SIGNED_IN} from '../http/access.js';
import {runBatch} from '../http/reads/batch.js';
import {diffWorkingSet} from '../http/reads/workingSet.js';
import {batchResponse, workingSetResponse} from './responses/reads.js';

const MAX_FILTER_COUNT = 10;
const MAX_LIST_LENGTH = 1000;

const queryValueField = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
]);

const createBoundedList = (element, max) =>
  createListField(element, {max, maxMessage: `Send at most ${max}.`});

const createCommaSeparatedList = (element, max) =>
  z
    .string()
    .transform(text => text.split(','))
    .pipe(createBoundedList(element, max))
    .default([]);

const readSchema = z.object({
  path: z.string(),
  query: z.record(z.string(), queryValueField).optional(),
  digest: z.string().optional(),
});

const filterSchema = z
  .object({limit: createIntegerField(1, MAX_LIST_LENGTH)})
  .catchall(queryValueField);

const workingSetQuery = z.object({
  filters: z
    .string()
    .transform(json => _.attempt(JSON.parse, json))
    .pipe(createBoundedList(filterSchema, MAX_FILTER_COUNT)),
  ids: createCommaSeparatedList(
    z.union([idField, weekIdField]),
    MAX_RECENT_ID_COUNT,
  ),
  digests: createCommaSeparatedList(z.string(), BUCKET_COUNT),
});

export const syncRoutes = [
  {
    method: 'post',
    path: '/batch',
    roles: SIGNED_IN,
    body: z.object({reads: createBoundedList(readSchema, MAX_BATCH_SIZE)}),
    run: runBatch,
    response: batchResponse,
    isTransactional: false,
  },
  {
    method: 'get',
    path: '/sync/:resource',
    roles: ALL_ROLES,
    params: z.object({resource: z.string()}),
    query: workingSetQuery,
    run: diffWorkingSet,
    response: workingSetResponse,
  },
];
