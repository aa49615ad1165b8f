import {unzipSync} from 'fflate';
import _ from 'lodash';
import {readPdf} from '../../support/pdf.js';

/** Values that no id, timestamp or sample request contains by chance. */
export const CANARIES = {
  hourlyCost: '731.19',
  projectRate: '1973.37',
  memberRate: '2111.43',
  tdsRate: '73.77',
  itemPrice: '8641.97',
  linePrice: '73219.41',
  paidAmount: '462.63',
  balance: '85936.37',
  reportedAmount: '613.57',
  loggedEmail: 'Confidential settlement terms',
  timeNote: 'Left early for the clinic',
  projectName: 'Monsoon launch',
  clientName: 'Nilgiri Tea Estates',
  clientNote: 'Prefers calls on Fridays',
  taskTitle: 'Sketch the tea tins',
  taskComment: 'The green is too dark',
  memberName: 'Ishaan Kulkarni',
};

const FINANCE_VALUES = [
  'projectRate',
  'memberRate',
  'tdsRate',
  'itemPrice',
  'linePrice',
  'paidAmount',
  'balance',
  'reportedAmount',
  'loggedEmail',
];
const PROJECT_VALUES = [
  'projectName',
  'clientName',
  'clientNote',
  'taskTitle',
  'taskComment',
];

/** A caller that is missing here may see none of CANARIES. */
export const VISIBLE_VALUES = {
  admin: Object.keys(CANARIES),
  projectManager: [
    'memberName',
    'timeNote',
    ...PROJECT_VALUES,
    ...FINANCE_VALUES,
  ],
  otherManager: ['memberName', ...PROJECT_VALUES, ...FINANCE_VALUES],
  projectMember: ['memberName', 'timeNote', ...PROJECT_VALUES],
  otherMember: ['memberName'],
};

/** Returns the names of the canary values in `text`, with or without digit grouping. */
export function findCanaryValues(text, canaries = CANARIES) {
  const ungroupedText = text.replace(/(?<=\d),(?=\d)/g, '');
  return Object.keys(
    _.pickBy(canaries, value => ungroupedText.includes(value)),
  );
}

export const findLeaks = (callerName, text) =>
  _.difference(findCanaryValues(text), VISIBLE_VALUES[callerName]);

async function decodeBody(contentType, bytes) {
  if (contentType === 'application/pdf') {
    return (await readPdf(bytes)).text;
  }
  if (contentType === 'application/zip') {
    return Buffer.concat(Object.values(unzipSync(bytes))).toString();
  }
  return bytes.toString();
}

/** Returns all that a response discloses: its headers, and its body or the file's content. */
export const extractText = async ({headers, bytes}) =>
  [
    ...headers.values(),
    await decodeBody(headers.get('Content-Type'), bytes),
  ].join('\n');
