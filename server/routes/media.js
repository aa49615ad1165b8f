import {ADMIN_ROLES, ALL_ROLES} from '@kaambahi/domain/roles';
import {noteField} from '@kaambahi/domain/schemas/fields';
import {z} from 'zod';
import {sendFile} from '../http/responses.js';
import {MEDIA_TYPES} from '../operations/media.js';
import {getMedia, getThumbnail} from '../operations/mediaAccess.js';
import {getStorageUsage, uploadMedia} from '../operations/uploads.js';
import {attachmentResponse} from './responses/common.js';
import {storageUsageResponse} from './responses/organisation.js';

export const mediaRoutes = [
  {
    method: 'post',
    path: '/media',
    roles: ALL_ROLES,
    query: z.object({name: noteField.optional()}),
    bodyFormat: 'multipart',
    run: uploadMedia,
    response: attachmentResponse,
    status: 201,
  },
  {
    method: 'get',
    path: '/media/:id',
    roles: ALL_ROLES,
    run: getMedia,
    send: sendFile,
    contentTypes: MEDIA_TYPES,
  },
  {
    method: 'get',
    path: '/media/:id/thumbnail',
    roles: ALL_ROLES,
    run: getThumbnail,
    send: sendFile,
    contentTypes: ['image/jpeg'],
  },
  {
    method: 'get',
    path: '/organisation/storage',
    roles: ADMIN_ROLES,
    run: getStorageUsage,
    response: storageUsageResponse,
  },
];
