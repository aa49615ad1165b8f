import {COUNTRY_NAMES} from '@kaambahi/domain/countries';
import {CURRENCY_CODES} from '@kaambahi/domain/currencies';
import {placeField} from '@kaambahi/domain/schemas/fields';
import _ from 'lodash';
import {z} from 'zod';

export const id = z.guid();

export const text = z.string();

export const flag = z.boolean();

export const integer = z.int();

export const date = z.iso.date();

export const timestamp = z.iso.datetime();

export const url = z.url();

export const month = text
  .regex(/^\d{4}-\d\d$/)
  .meta({id: 'Month', examples: ['2027-01']});

export const money = text
  .regex(/^-?\d+\.\d\d$/)
  .meta({id: 'Money', examples: ['2360.00']});

export const decimal = text
  .regex(/^\d+(\.\d+)?$/)
  .meta({id: 'Decimal', examples: ['18', '1.5']});

export const mediaUrl = text
  .regex(/^\/media\/[\da-f-]{36}$/)
  .meta({id: 'MediaUrl'});

export const currency = z.enum(CURRENCY_CODES).meta({id: 'Currency'});

export const country = z.enum(Object.keys(COUNTRY_NAMES)).meta({id: 'Country'});

export const stateCode = placeField.meta({id: 'StateCode'});

/** An object whose fields depend on another value. */
export const anyObject = z.record(text, z.unknown());

/** The response of a route that answers 204. */
export const noContent = z.null();

/** Defines the OpenAPI component `name`. */
export const defineResponse = (name, shape) => z.object(shape).meta({id: name});

export const definePage = _.memoize(recordResponse =>
  defineResponse(`${recordResponse.meta().id}Page`, {
    items: z.array(recordResponse),
    next: text.nullable(),
  }),
);

/** Builds a shape in which each of `names` has the same `schema`. */
export const buildUniformShape = (names, schema) =>
  Object.fromEntries(names.map(name => [name, schema]));

export const makeOptional = shape =>
  _.mapValues(shape, field => field.optional());
