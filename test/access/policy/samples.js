import {PNG_BYTES, uploadFile} from '../../support/media.js';

export const REASON = {reason: 'Entered by mistake'};
export const YEAR = {from: '2026-04-01', to: '2027-03-31'};

export const withNoInput = () => ({});

export const withQuery = query => () => ({query});

export const withBody = body => () => ({body});

/** Puts the id of `company[recordName]` in the path. */
export const withRecord = (recordName, sample) => company => ({
  params: {id: company[recordName].id},
  ...sample,
});

/** Puts the id of a record from `createRecord(admin)` in the path. */
export const withNewRecord =
  (createRecord, body) =>
  async ({admin}) => ({
    params: {id: (await createRecord(admin)).id},
    body,
  });

/** Gives the organisation a logo before `createSample` runs. */
export const withLogo = createSample => async company => {
  const logoUrl = await uploadFile(company.admin, PNG_BYTES);
  await company.admin.patch('/organisation', {logoUrl});
  return createSample(company);
};
