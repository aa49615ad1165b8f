import {z} from 'zod';
import {PUBLIC} from '../http/access.js';
import {sendFile} from '../http/responses.js';
import {IMAGE_TYPES} from '../operations/media.js';
import {withErrorPages} from '../pages/errorPages.js';
import {sendFileOrPage, sendPage} from '../pages/layout.js';

// These accept any text, so that a bad token or value gets a page instead of problem JSON.

const createTextParams = path =>
  z.object(
    Object.fromEntries(
      path.match(/(?<=:)\w+/g).map(name => [name, z.string()]),
    ),
  );

export const typedText = z.string().catch('');

/** For a field whose absence differs from a blank value. */
export const optionalText = z.string().optional().catch('');

/** The values of the ticked checkboxes that share a name. */
export const tickedValues = z
  .union([z.string(), z.array(z.string())])
  .catch([]);

export const typedReport = z.object({
  amount: typedText,
  tds: typedText,
  date: typedText,
  reference: typedText,
});

/** A page or a download behind a link. */
export const createPageRoute = (path, showPage, query) => ({
  method: 'get',
  path,
  roles: PUBLIC,
  params: createTextParams(path),
  query,
  run: withErrorPages(showPage),
  send: sendFileOrPage,
  contentTypes: ['text/html'],
  errorContentTypes: ['text/html'],
});

export const createPdfRoute = (path, getPdf, query) => ({
  ...createPageRoute(path, getPdf, query),
  contentTypes: ['application/pdf'],
});

export const createFormRoute = (path, submitForm, body) => ({
  ...createPageRoute(path, submitForm),
  method: 'post',
  body,
  bodyFormat: 'form',
  send: sendPage,
});

export const createImageRoute = (path, getImage) => ({
  ...createPageRoute(path, getImage),
  run: getImage,
  send: sendFile,
  contentTypes: IMAGE_TYPES,
  errorContentTypes: [],
});
