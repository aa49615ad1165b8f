import {promisify} from 'node:util';
import {
  MAX_JSON_BYTES,
  MAX_UPLOAD_BYTES,
  MEGABYTE,
} from '@kaambahi/domain/limits';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {idField} from '@kaambahi/domain/schemas/fields';
import {parseInput} from '@kaambahi/domain/schemas/parsing';
import express from 'express';
import _ from 'lodash';
import multer from 'multer';
import {z} from 'zod';
import {PUBLIC} from './access.js';
import {assertKnownFields} from './fields/unknownFields.js';

const uuidParams = z.record(z.string(), idField);
const emptySchema = z.object({});

// Keyed by a route's `bodyFormat`.
const BODY_FORMATS = {
  json: {
    maxBytes: MAX_JSON_BYTES,
    parse: promisify(express.json({limit: MAX_JSON_BYTES, type: () => true})),
  },
  form: {
    maxBytes: MAX_JSON_BYTES,
    parse: promisify(express.urlencoded({limit: MAX_JSON_BYTES})),
  },
  multipart: {
    maxBytes: MAX_UPLOAD_BYTES,
    parse: promisify(
      multer({
        limits: {fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10},
        defParamCharset: 'utf8',
      }).single('file'),
    ),
  },
};

async function readBody({bodyFormat = 'json'}, request, response) {
  const {parse, maxBytes} = BODY_FORMATS[bodyFormat];
  try {
    await parse(request, response);
  } catch (error) {
    if (error.status === 413 || error.code === 'LIMIT_FILE_SIZE') {
      throw new Refusal('request_too_large', {megabytes: maxBytes / MEGABYTE});
    }
    throw new Refusal('unreadable_request');
  }
  return request.body ?? {};
}

function getUploadedFile({file}) {
  if (!file) {
    throw new Refusal('file_required');
  }
  return {name: file.originalname, bytes: file.buffer};
}

function parseQuery(
  {method, roles, bodyFormat, query: schema = emptySchema},
  query,
) {
  // Mail and chat programs add tracking parameters to the links that people open.
  const isLink =
    roles === PUBLIC && (method === 'get' || bodyFormat === 'form');
  if (!isLink) {
    assertKnownFields(schema, query);
  }
  return parseInput(
    schema,
    _.omitBy(query, value => _.trim(value) === ''),
  );
}

function parseBody({body: schema = emptySchema, fields}, body) {
  assertKnownFields(schema, body, fields?.echoed);
  return parseInput(schema, body);
}

/** Validates the path, query and body, and merges them into an operation's input. */
export async function readInput(route, request, response) {
  const params = (route.params ?? uuidParams).safeParse({...request.params});
  if (!params.success) {
    throw new Refusal('not_found');
  }
  const body =
    route.method === 'get' ? {} : await readBody(route, request, response);
  return {
    ...parseQuery(route, request.query),
    ...parseBody(route, body),
    ...(route.bodyFormat === 'multipart' && {file: getUploadedFile(request)}),
    // Renamed on a route whose body brings the id of a new record.
    ..._.mapKeys(params.data, (value, name) =>
      name === 'id' ? (route.pathIdName ?? name) : name,
    ),
  };
}
