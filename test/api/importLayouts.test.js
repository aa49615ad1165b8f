import assert from 'node:assert/strict';
import {beforeEach, it} from 'node:test';
import {createAdmin} from '../support/accounts.js';
import {assertFields} from '../support/apiClient.js';
import {TALLY_LAYOUTS} from '../support/importLayouts/tally.js';
import {VYAPAR_LAYOUTS} from '../support/importLayouts/vyapar.js';
import {ZOHO_LAYOUTS} from '../support/importLayouts/zoho.js';
import {importFile, listRecords} from '../support/imports.js';
import {buildCsv, buildXlsx} from '../support/spreadsheets.js';
import {describeApi} from '../support/suites.js';

const LAYOUTS = [...ZOHO_LAYOUTS, ...VYAPAR_LAYOUTS, ...TALLY_LAYOUTS];

describeApi('import layouts', server => {
  let admin;

  beforeEach(async () => {
    admin = await createAdmin(server);
  });

  for (const {name, kind, rows, otherSheets, query, expected} of LAYOUTS) {
    const files = {
      CSV: buildCsv(rows),
      XLSX: buildXlsx({Report: rows, ...otherSheets}),
    };

    for (const [format, file] of Object.entries(files)) {
      it(`imports ${name} from ${format}`, async () => {
        const {problems} = await importFile(admin, kind, file, query);

        const records = await listRecords(admin, kind);
        assert.deepEqual(problems, []);
        assert.equal(records.length, expected.length);
        records.forEach((record, index) =>
          assertFields(record, expected[index]),
        );
      });
    }

    it(`changes nothing on a second import of ${name}`, async () => {
      const {created} = await importFile(admin, kind, files.CSV, query);
      const records = await listRecords(admin, kind);

      const report = await importFile(admin, kind, files.CSV, query);

      assertFields(report, {
        created: 0,
        updated: 0,
        unchanged: created,
        problems: [],
      });
      assert.deepEqual(await listRecords(admin, kind), records);
    });
  }
});
