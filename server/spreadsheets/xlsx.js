import {posix} from 'node:path';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {zipSync} from 'fflate';
import {DomUtils, parseDocument} from 'htmlparser2';
import _ from 'lodash';
import {unzipEntries} from './unzip.js';
import {readWorkbookSheets} from './workbook.js';

// SheetJS scans every part of the package for each sheet, and parses a part again for
// each tab that shares it. To keep the cost linear, it is given a package with one
// sheet, which holds the rows of all of them.

const MAIN_NAMESPACE =
  'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';
const SHARED_PART_TYPES = ['styles', 'sharedStrings'];

const XML_PART_NAME = /\.(xml|rels)$/i;
const SHEET_DATA_TAG = /<\/?(?:\w+:)?sheetData\s*>/;
const ROW_TAG_OR_CELL_ADDRESS =
  /<(?:\w+:)?row\b[^<>]*>|(<(?:\w+:)?c\s[^<>]*?\br=["'][A-Z]+)\d+/g;
const ROW_NUMBER = /\sr=["']([1-9]\d*)/;

/** Returns the attributes of each `tagName` element, without namespace prefixes. */
function listElements(xml, tagName) {
  const removePrefix = name => name.replace(/^\w+:/, '');
  return DomUtils.findAll(
    ({name}) => removePrefix(name) === tagName,
    parseDocument(xml.toString(), {xmlMode: true}).children,
  ).map(({attribs}) => _.mapKeys(attribs, (value, key) => removePrefix(key)));
}

/** Returns `{tabs: [{name, isHidden, part}], sharedParts, date1904}`. */
function readPackage(bytes) {
  const partsByPath = unzipEntries(bytes, XML_PART_NAME);
  const findPart = (target = '') =>
    partsByPath.get(posix.resolve('/xl', target).toLowerCase());
  function getPart(target) {
    const part = findPart(target);
    if (!part) {
      throw new Refusal('unreadable_workbook');
    }
    return part;
  }
  const workbook = getPart('workbook.xml');
  const relationships = listElements(
    getPart('_rels/workbook.xml.rels'),
    'Relationship',
  );
  const targetsById = new Map(
    relationships.map(({Id, Target}) => [Id, Target]),
  );
  const sharedParts = SHARED_PART_TYPES.map(type => {
    const relationship = relationships.find(({Type}) =>
      _.endsWith(Type, `/${type}`),
    );
    return [type, findPart(relationship?.Target ?? `${type}.xml`)];
  });
  return {
    tabs: listElements(workbook, 'sheet').map(({name, state, id}) => ({
      name,
      isHidden: /hidden/i.test(state),
      part: getPart(targetsById.get(id)),
    })),
    sharedParts: _.pickBy(Object.fromEntries(sharedParts)),
    date1904: listElements(workbook, 'workbookPr').some(({date1904}) =>
      ['1', 'true'].includes(date1904),
    ),
  };
}

/** Returns a worksheet's `<row>` elements, moved down by `offset`, and how many rows they span. */
function shiftRows(part, offset) {
  const [, sheetData = ''] = part.toString('latin1').split(SHEET_DATA_TAG);
  let rowNumber = 0;
  let rowCount = 0;
  const xml = sheetData.replace(ROW_TAG_OR_CELL_ADDRESS, (match, cellStart) => {
    if (cellStart) {
      return `${cellStart}${offset + rowNumber}`;
    }
    rowNumber = Number(ROW_NUMBER.exec(match)?.[1] ?? rowNumber + 1);
    if (match.endsWith('/>')) {
      return '';
    }
    rowCount = Math.max(rowCount, rowNumber);
    return `<row r="${offset + rowNumber}">`;
  });
  return {xml, rowCount};
}

function buildSingleSheetPackage(rowsXml, {sharedParts, date1904}) {
  const buildOverride = (name, type = name) =>
    `<Override PartName="/xl/${name}.xml" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`;
  const overrides = [
    buildOverride('workbook', 'sheet.main'),
    buildOverride('worksheet'),
    ...Object.keys(sharedParts).map(type => buildOverride(type)),
  ];
  const xmlByPath = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">${overrides.join('')}</Types>`,
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><workbookPr date1904="${date1904}"/><sheets><sheet name="Rows" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships"><Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheet.xml"/></Relationships>`,
    'xl/worksheet.xml': `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  return zipSync(
    {
      ..._.mapValues(xmlByPath, xml => Buffer.from(xml, 'latin1')),
      ..._.mapKeys(sharedParts, (part, type) => `xl/${type}.xml`),
    },
    {level: 0},
  );
}

export function readXlsxSheets(bytes) {
  const workbook = readPackage(bytes);
  const blocks = [];
  for (const {part} of _.uniqBy(workbook.tabs, 'part')) {
    const start = _.last(blocks)?.end ?? 0;
    const {xml, rowCount} = shiftRows(part, start);
    blocks.push({part, xml, start, end: start + rowCount});
  }
  const [{rows, amountRows}] = readWorkbookSheets(
    buildSingleSheetPackage(_.map(blocks, 'xml').join(''), workbook),
  );
  const gridsByPart = new Map(
    blocks.map(({part, start, end}) => [
      part,
      {rows: rows.slice(start, end), amountRows: amountRows.slice(start, end)},
    ]),
  );
  return workbook.tabs.map(({part, ...tab}) => ({
    ...tab,
    ...gridsByPart.get(part),
  }));
}
