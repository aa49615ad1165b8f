import _ from 'lodash';
import {createClient} from '../../support/billing.js';
import {createProject} from '../../support/work.js';

export const createNamedClient = (api, name, fields) =>
  createClient(api, {
    name,
    email: `${_.kebabCase(name)}@quarter.example`,
    ...fields,
  });

export async function createClientProject(
  api,
  clientName,
  fields,
  clientFields,
) {
  const client = await createNamedClient(api, clientName, clientFields);
  return createProject(api, {clientId: client.id, hourlyRate: 2000, ...fields});
}

export async function startBillingLastMonth(app, draftCount) {
  await app.getText(/ before tax$/).click();
  await app.tapFilter('Last month');
  await app.tapButton('Select all');
  await app.tapButton(`Create ${draftCount} drafts`);
  await app.tapButton(`Issue and e-mail ${draftCount} invoices`);
}
