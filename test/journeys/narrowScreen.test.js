import {createAdmin} from '../support/accounts.js';
import {expect, test} from './support/fixtures.js';

const LONG_WORD = 'Thiruvananthapuram';

test.use({viewport: {width: 320, height: 568}});

const countLines = locator =>
  locator.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getClientRects().length;
  });

test("a large amount does not break a word of its row's title", async ({
  app,
  server,
}) => {
  const admin = await createAdmin(server);
  await admin.post('/items', {
    name: LONG_WORD,
    kind: 'service',
    unit: 'project',
    unitPrice: '345000000',
    gstRate: 18,
  });
  await app.signIn(admin);

  await app.openMenuEntry('Items');

  expect(await countLines(app.getText(LONG_WORD))).toBe(1);
});
