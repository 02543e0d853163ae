import {
  MAX_IMAGE_BYTES,
  mediaKey,
  mediaQuery,
  uploadMediaBody,
} from '../schemas/media.js';
import {getMedia} from '../services/media/mediaQueries.js';
import {uploadMedia} from '../services/media/uploadMedia.js';

export const mediaRoutes = [
  {
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG, PNG or WebP image',
    permission: 'certificates.write',
    body: uploadMediaBody,
    maxFileBytes: MAX_IMAGE_BYTES,
    status: 201,
    response: mediaKey,
    handler: uploadMedia,
  },
  {
    method: 'get',
    path: '/media/:key',
    summary:
      'Get an image of a readable record, or an own upload without a record',
    permission: 'certificates.read',
    params: mediaKey,
    query: mediaQuery,
    fileType: 'image/*',
    handler: getMedia,
  },
];
