import {ADMIN_ROLES} from '@kaambahi/domain/roles';
import {sendStream} from '../http/streams.js';
import {exportAttachments} from '../operations/dataExport/attachments.js';
import {exportRecords} from '../operations/dataExport/index.js';

export const dataExportRoutes = [
  {
    method: 'get',
    path: '/export',
    roles: ADMIN_ROLES,
    run: exportRecords,
    send: sendStream,
    contentTypes: ['application/zip'],
  },
  {
    method: 'get',
    path: '/export/attachments',
    roles: ADMIN_ROLES,
    run: exportAttachments,
    send: sendStream,
    contentTypes: ['application/zip'],
  },
];
