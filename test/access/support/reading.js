import _ from 'lodash';
import {extractText} from './canaryValues.js';
import {sendSample} from './requests.js';
import {POLICY_ROUTES} from './routes.js';

// Memoised, because some samples add records, which would push the canary ones off a list's first page.
const listReadRequests = _.memoize(async company => {
  const requests = [];
  for (const route of _.filter(POLICY_ROUTES, {method: 'get'})) {
    requests.push({route, sample: await route.createSample(company)});
  }
  return requests;
});

/** Returns the text of what every GET route answers to `caller`. */
export async function readEveryRoute(company, caller) {
  const texts = [];
  for (const {route, sample} of await listReadRequests(company)) {
    texts.push(
      await extractText(
        await sendSample(company.server, route, caller, sample),
      ),
    );
  }
  return texts.join('\n');
}
