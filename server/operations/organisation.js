import {assertVersion} from '@kaambahi/domain/edits/versions';
import {Refusal} from '@kaambahi/domain/refusals/index';
import {getOrganisationSchema} from '@kaambahi/domain/schemas/organisation';
import {applyChanges} from '@kaambahi/domain/schemas/parsing';
import _ from 'lodash';
import {optimiseLogo, optimiseSignature} from '../images.js';
import {announceChange, EVERYONE} from './changes.js';
import {recalculateDrafts} from './documents/drafts.js';
import {applyEInvoiceStartDate} from './eInvoices/startDate.js';
import {assertPrefixesUnused} from './ledger/vouchers.js';
import {avoidUsedNumbers} from './imports/usedNumbers.js';
import {attachMedia, IMAGE_TYPES} from './media.js';
import {getNumbering, setOpeningSequences} from './numbering.js';
import {reportPaymentDetailChanges} from './paymentDetails.js';
import {buildRecord, createId, requireRecord} from './records.js';

const IMAGE_FIELDS = {
  logoUrl: {refusalCode: 'unknown_logo', convertBytes: optimiseLogo},
  signatureUrl: {
    refusalCode: 'unknown_signature',
    convertBytes: optimiseSignature,
  },
};

async function assertGstinAvailable({store}, {id, gstin}) {
  const holder = gstin && (await store.organisations.findByGstin(gstin));
  if (holder && holder.id !== id) {
    throw new Refusal('gstin_taken');
  }
}

async function attachImages(context, fields) {
  for (const [fieldName, options] of Object.entries(IMAGE_FIELDS)) {
    if (fields[fieldName]) {
      await attachMedia(context, {
        owner: {ownerType: 'organisations', ownerId: context.orgId},
        url: fields[fieldName],
        contentTypes: IMAGE_TYPES,
        ...options,
      });
    }
  }
}

export async function getOrganisation(context) {
  const organisation = await context.store.organisations.find(context.orgId);
  return {
    ..._.omit(organisation, 'closings'),
    ...(await getNumbering(context)),
  };
}

export function getOwnOrganisation(context, {id}) {
  requireRecord(id === context.orgId);
  return getOrganisation(context);
}

export async function createOrganisation(
  context,
  {adminName, nextInvoiceSeq, nextQuoteSeq, ...fields},
) {
  const {store, session, settings} = context;
  if (context.member) {
    throw new Refusal('organisation_exists');
  }
  const {email} = await store.users.find(session.userId);
  if (!settings.ownerEmails.includes(email)) {
    throw new Refusal('forbidden');
  }

  const orgId = fields.id ?? createId();
  const organisation = {...fields, id: orgId};
  const member = buildRecord(
    {orgId},
    {
      userId: session.userId,
      name: adminName ?? _.startCase(email.split('@')[0]),
      email,
      role: 'admin',
      active: true,
      billingRate: null,
      hourlyCost: null,
      earlierCosts: [],
    },
  );
  const adminContext = {...context, orgId, member};
  await assertGstinAvailable(adminContext, organisation);
  await attachImages(adminContext, organisation);
  await store.organisations.insert(organisation);
  await store.members.insert(member);
  await setOpeningSequences(adminContext, 'invoice', nextInvoiceSeq);
  await setOpeningSequences(adminContext, 'quote', nextQuoteSeq);
  return getOrganisation(adminContext);
}

export async function updateOrganisation(
  context,
  {expectedVersion, nextInvoiceSeq, nextQuoteSeq, ...changes},
) {
  const {store, orgId} = context;
  const current = await store.organisations.lock(orgId);
  assertVersion(current, expectedVersion);
  const organisation = applyChanges(
    getOrganisationSchema(current),
    current,
    changes,
  );
  await assertGstinAvailable(context, organisation);
  await attachImages(context, changes);
  await assertPrefixesUnused(context, changes);
  const numbering = await getNumbering(context);
  if (
    organisation.fyStartMonth !== current.fyStartMonth &&
    numbering.startedSeries.length > 0
  ) {
    throw new Refusal('financial_year_fixed');
  }

  await store.organisations.update(organisation);
  await setOpeningSequences(context, 'invoice', nextInvoiceSeq);
  await setOpeningSequences(context, 'quote', nextQuoteSeq);
  await avoidUsedNumbers(
    context,
    {...current, ...numbering},
    {...organisation, ...(await getNumbering(context))},
  );
  if (
    organisation.gstin !== current.gstin ||
    organisation.stateCode !== current.stateCode
  ) {
    await recalculateDrafts(context, organisation);
  }
  if (organisation.eInvoiceFrom !== current.eInvoiceFrom) {
    await applyEInvoiceStartDate(context, organisation);
  }
  await reportPaymentDetailChanges(context, current, organisation);
  announceChange(context, 'organisation', EVERYONE);
  return getOrganisation(context);
}
