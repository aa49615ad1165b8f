import _ from 'lodash';
import {z} from 'zod';
import {MAX_CC_COUNT} from '../limits.js';
import {emailField} from './fields.js';

const MAX_QUOTED_LENGTH = 60;
const MAX_TEXT_LENGTH = 3000;
const COUNT_ERROR = `Copy at most ${MAX_CC_COUNT} addresses.`;

// `Asha Rao <asha@firm.in>` or `"Rao, Asha" <asha@firm.in>`, as mail apps copy an address.
const NAMED_ADDRESS = /(?:"[^"]*"\s*|(?:^|[,;\n])[^,;<>@"\n]*)<([^<>]*)>/g;

const splitAddresses = text =>
  _.compact(text.replace(NAMED_ADDRESS, ' $1 ').split(/[\s,;]+/));

function parseAddresses(text, context) {
  const parts = splitAddresses(text);
  const addresses = parts.map(part => emailField.safeParse(part).data);
  const invalidPart = parts[addresses.indexOf(undefined)];
  if (invalidPart) {
    context.addIssue(
      `“${_.truncate(invalidPart, {length: MAX_QUOTED_LENGTH})}” is not an e-mail address.`,
    );
  }
  return _.uniq(addresses);
}

/** Parses a list of addresses, or their text as it is typed or pasted. A blank value is an empty list. */
export const emailListField = z
  .union(
    [z.string(), z.array(z.string()), z.null()],
    'Send a list of e-mail addresses.',
  )
  .transform(value => _.castArray(value).join(', '))
  .pipe(z.string().max(MAX_TEXT_LENGTH, COUNT_ERROR))
  .transform(parseAddresses)
  .refine(addresses => addresses.length <= MAX_CC_COUNT, COUNT_ERROR);

export const formatEmailList = (addresses = []) => addresses.join(', ');
