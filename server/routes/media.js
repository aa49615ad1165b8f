import {ALL_ROLES, FINANCE_ROLES} from '@kaambahi/domain/roles';
import {sendFile} from '../http/responses.js';
import {getMedia, uploadMedia} from '../operations/media.js';

export const mediaRoutes = [
  {
    method: 'post',
    path: '/media',
    roles: FINANCE_ROLES,
    bodyFormat: 'multipart',
    run: uploadMedia,
    status: 201,
  },
  {
    method: 'get',
    path: '/media/:id',
    roles: ALL_ROLES,
    run: getMedia,
    send: sendFile,
  },
];
