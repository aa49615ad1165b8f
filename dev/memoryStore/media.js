import _ from 'lodash';
import {getMediaUrl, presentAttachment} from '../../server/operations/media.js';

const sortFiles = files => _.sortBy(files, ['position', 'id']);

export const listAttachments = (getTable, ownerId) =>
  sortFiles(getTable('media').list({ownerId})).map(presentAttachment);

export function createMediaStores(getTable) {
  const media = getTable('media');
  const findOwner = ({ownerType, ownerId}) =>
    getTable(_.camelCase(ownerType)).find({id: ownerId});
  // Stands in for the trigger `owns_media`.
  const listFiles = match => sortFiles(media.list(match).filter(findOwner));
  const findFile = (orgId, id) => listFiles({orgId, id})[0] ?? null;

  const isUnused = file =>
    file.ownerType === 'members' ||
    (file.ownerType === 'documents' &&
      findOwner(file)?.pdfUrl !== getMediaUrl(file));

  return {
    media: {
      find: findFile,
      lock: findFile,
      list: (orgId, {ownerId}) => listFiles(_.pickBy({orgId, ownerId})),
      lockStorage: _.noop,
      sumSizesByOwnerType: orgId =>
        _.map(
          _.groupBy(listFiles({orgId}), 'ownerType'),
          (files, ownerType) => ({
            ownerType,
            size: _.sumBy(files, 'size'),
          }),
        ),
      insert: media.insert,
      saveOwner: file =>
        media.update({id: file.id}, _.omitBy(file, _.isUndefined)),
      removeMany: (orgId, ids) => media.remove(({id}) => ids.includes(id)),
      removeUnused: createdBefore =>
        media.remove(file => file.createdAt < createdBefore && isUnused(file)),
    },
  };
}
