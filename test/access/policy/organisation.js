import _ from 'lodash';
import {generateEmail} from '../../support/accounts.js';
import {PNG_BYTES, uploadFile} from '../../support/media.js';
import {createTask} from '../../support/work.js';
import {signInNewOwner} from './accounts.js';
import {
  ADMIN,
  ADMIN_RECORD,
  ALLOWED,
  SIGNED_IN,
  STAFF,
  STAFF_RECORD,
} from './outcomes.js';
import {withBody, withNewRecord, withNoInput} from './samples.js';

const NEW_OWNER = {
  ..._.mapValues(SIGNED_IN, outcome => (outcome === ALLOWED ? 409 : outcome)),
  newOwner: ALLOWED,
};

const buildMember = () => ({
  name: 'Tara Menon',
  email: generateEmail('invitee'),
  role: 'member',
});

const inviteMember = admin => admin.post('/members', buildMember());

const createDeletionRequest = async admin =>
  admin.post('/deletion-requests', {memberId: (await inviteMember(admin)).id});

async function uploadLogo(admin) {
  const logoUrl = await uploadFile(admin, PNG_BYTES);
  await admin.patch('/organisation', {logoUrl});
  return {id: _.last(logoUrl.split('/'))};
}

const withProjectMember = ({projectMember}) => ({
  params: {id: projectMember.member.id},
});

async function createReassignmentSample({admin}) {
  const {id} = await inviteMember(admin);
  await createTask(admin, {assigneeId: id});
  return {params: {id}, body: {assigneeId: admin.member.id}};
}

export const ORGANISATION_POLICY = {
  'POST /organisation': [
    NEW_OWNER,
    withBody({name: 'New Studio', stateCode: '29', address: '2 MG Road'}),
    {changesCaller: true, createCaller: signInNewOwner},
  ],
  'GET /organisation': [STAFF, withNoInput],
  'PATCH /organisation': [ADMIN, withBody({termsDays: 45})],
  'GET /organisation/history': [ADMIN, withNoInput],
  'GET /organisation/storage': [ADMIN, withNoInput],
  'GET /export': [ADMIN, withNoInput],
  'GET /export/attachments': [ADMIN, withNoInput],

  'POST /media': [STAFF, () => ({file: PNG_BYTES})],
  'GET /media/:id': [STAFF_RECORD, withNewRecord(uploadLogo)],
  'GET /media/:id/thumbnail': [STAFF_RECORD, withNewRecord(uploadLogo)],

  'GET /members': [STAFF, withNoInput],
  'POST /members': [ADMIN, () => ({body: buildMember()})],
  'GET /members/:id': [STAFF_RECORD, withProjectMember],
  'PATCH /members/:id': [
    ADMIN_RECORD,
    withNewRecord(inviteMember, {role: 'manager'}),
  ],
  'POST /members/:id/invitation': [ADMIN_RECORD, withNewRecord(inviteMember)],
  'GET /members/:id/open-tasks': [ADMIN_RECORD, withProjectMember],
  'PATCH /members/:id/open-tasks': [ADMIN_RECORD, createReassignmentSample],

  'GET /deletion-requests': [ADMIN, withNoInput],
  // Anyone may ask for their own deletion. This sample asks for someone else's.
  'POST /deletion-requests': [
    ADMIN_RECORD,
    async ({admin}) => ({body: {memberId: (await inviteMember(admin)).id}}),
  ],
  'GET /deletion-requests/:id': [
    ADMIN_RECORD,
    withNewRecord(createDeletionRequest),
  ],
  'DELETE /deletion-requests/:id': [
    ADMIN_RECORD,
    withNewRecord(createDeletionRequest),
  ],
};
