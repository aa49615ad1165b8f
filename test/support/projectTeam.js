import _ from 'lodash';
import {addMember, createAdmin} from './accounts.js';
import {createClient} from './billing.js';
import {createProject, createTask} from './work.js';

/** Creates a company with a client's project, which `manager` and `member` are on. */
export async function createProjectTeam(server, projectFields = {}) {
  const admin = await createAdmin(server);
  const manager = await addMember(server, admin, 'manager', {
    name: 'Vikram Shetty',
  });
  const member = await addMember(server, admin, 'member', {name: 'Meera Nair'});
  const memberId = member.member.id;
  const client = await createClient(admin);
  const project = await createProject(manager, {
    clientId: client.id,
    memberIds: [memberId],
    ...projectFields,
  });

  return {
    admin,
    manager,
    member,
    memberId,
    client,
    project,
    addTask: fields => createTask(manager, {projectId: project.id, ...fields}),
    updateProject: changes => manager.patch(`/projects/${project.id}`, changes),
    async listTitles(status) {
      const {items} = await admin.get(
        `/tasks?projectId=${project.id}&status=${status}&limit=200`,
      );
      return _.map(items, 'title');
    },
  };
}
