import {organisationSetupSchema} from '@kaambahi/domain/schemas/organisation';
import argon2 from '@node-rs/argon2';
import {createOrganisation} from '../../server/operations/organisation.js';
import {createId} from '../../server/operations/records.js';
import {createActor} from './actor.js';
import {uploadFile} from './files.js';
import {completeGstin} from './gstin.js';
import {DEMO_PASSWORD, LOGINS} from './logins.js';

const ORGANISATION = {
  name: 'Tarang Design Studio LLP',
  adminName: LOGINS.admin.name,
  gstin: completeGstin('29AAKFT4821M1Z'),
  stateCode: '29',
  address: '2nd Floor, 418, 12th Main Road\nIndiranagar, Bengaluru 560038',
  email: 'accounts@tarang.example',
  corporateId: 'AAZ-4821',
  udyamNumber: 'UDYAM-KR-03-0000001',
  isMicroOrSmall: true,
  brandColor: '#0F766E',
  phone: '080 4123 5678',
  defaultTerms:
    'Please pay by the due date and quote this number with your transfer.',
  signatoryName: LOGINS.admin.name,
  upiId: 'tarangstudio@examplebank',
  isUpiMerchant: true,
  bankName: 'HDFC Bank, Indiranagar',
  bankAccountName: 'Tarang Design Studio LLP',
  bankAccountNumber: '50200012345678',
  bankIfsc: 'HDFC0001234',
};

const STAFF = {
  manager: {...LOGINS.manager, role: 'manager', hourlyCost: 1100},
  member: {...LOGINS.member, role: 'member', hourlyCost: 650},
  developer: {
    name: 'Imran Qureshi',
    email: 'imran@tarang.example',
    role: 'member',
    hourlyCost: 800,
  },
  writer: {
    name: 'Gurleen Kaur',
    email: 'gurleen@tarang.example',
    role: 'member',
    hourlyCost: 550,
  },
};

const INVITEE = {
  name: 'Rohan Das',
  email: 'rohan@tarang.example',
  role: 'member',
};

async function createLogin({store}, {email}) {
  const user = await store.users.findOrInsert({id: createId(), email});
  await store.users.savePasswordHash(user.id, await argon2.hash(DEMO_PASSWORD));
  return user;
}

/** Returns the team as actors: admin, manager, member, developer and writer. */
export async function seedCompany(context) {
  const owner = await createLogin(context, LOGINS.admin);
  for (const login of [...Object.values(STAFF), LOGINS.newOwner]) {
    await createLogin(context, login);
  }
  await createOrganisation(
    {...context, session: {userId: owner.id}},
    organisationSetupSchema.parse(ORGANISATION),
  );

  const admin = createActor(
    context,
    await context.store.members.findByUser(owner.id),
  );
  await admin.callRoute('patch /organisation', {
    logoUrl: (await uploadFile(admin, 'logo.png')).url,
    signatureUrl: (await uploadFile(admin, 'signature.png')).url,
  });

  const team = {admin};
  for (const [key, fields] of Object.entries(STAFF)) {
    team[key] = createActor(
      context,
      await admin.callRoute('post /members', fields),
    );
  }
  await admin.callRoute('post /members', INVITEE);
  return team;
}
