import {assertUploadSize} from '@kaambahi/domain/media';

export const mediaActions = {
  uploadFile: (file, config) => async (dispatch, getState, services) => {
    assertUploadSize(file.type, file.size);
    return services.media.uploadAttachment(file, config);
  },

  fetchBytes: url => (dispatch, getState, services) =>
    services.media.getAttachmentBytes(url),
};
