import { idSchema } from '@doorsill/domain';
import { type RequestHandler, Router } from 'express';
import multer from 'multer';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { getUserId } from '../http/authentication';
import { createRateLimiter } from '../http/rateLimiter';
import { parseInput } from '../http/validation';
import { getPhotoLinks } from './photoLinks';
import { storePhoto } from './storePhoto';

const MAX_FILE_BYTE_COUNT = 30 * 1024 * 1024;
const UPLOAD_RATE_LIMIT = { name: 'photo_uploads', maxCount: 5000, windowSeconds: 24 * 60 * 60 };

const uploadSchema = z.object({
  itemId: idSchema,
  photoId: idSchema,
  file: z.instanceof(Buffer, { error: 'Expected a multipart file' }),
});

const parseMultipartBody = multer({
  limits: { fileSize: MAX_FILE_BYTE_COUNT, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 },
}).single('file');

/** multer keeps the file in memory, so each of its errors is caused by the request. */
const parseUpload: RequestHandler = (request, response, next) => {
  parseMultipartBody(request, response, (error?: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      next(new ApiError('payload_too_large', `file exceeds ${MAX_FILE_BYTE_COUNT} bytes`));
    } else if (error instanceof Error) {
      next(new ApiError('malformed_request', `Malformed multipart body: ${error.message}`));
    } else {
      next();
    }
  });
};

/** Mount it after `requireSession`. */
export function createPhotoRouter(dependencies: Dependencies): Router {
  const { config, database } = dependencies;
  const uploadLimiter = createRateLimiter(database, UPLOAD_RATE_LIMIT);

  return Router().post('/photos', parseUpload, async (request, response) => {
    const ownerId = getUserId(response);
    await uploadLimiter.consume(ownerId);
    const upload = parseInput(uploadSchema, { ...request.body, file: request.file?.buffer });
    const token = await storePhoto(dependencies, { ...upload, ownerId });
    response.json(getPhotoLinks(token, config.publicUrl));
  });
}
