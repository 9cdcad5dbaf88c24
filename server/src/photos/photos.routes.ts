import { ApiError } from '@guidetally/domain/apiErrors';
import { LIMITS } from '@guidetally/domain/limits';
import { idSchema } from '@guidetally/domain/records/fieldSchemas';
import { parseRequest } from '@guidetally/domain/validation';
import { Router, type RequestHandler } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { getSession, requireSession } from '../auth/requireSession';
import type { ServerContext } from '../context';
import { deletePhoto, readPhoto, savePhoto } from './photos.service';

const photoIdSchema = z.object({ id: idSchema });
const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });

function toUploadError(error: unknown): ApiError {
  return error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError('too_large', `file: Expected at most ${LIMITS.photoBytes} bytes.`)
    : new ApiError('invalid_request', 'Expected a multipart body with the fields "id" and "file".');
}

function createUploadParser(): RequestHandler {
  const limits = { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 1024 };
  const parseMultipart = multer({ limits }).single('file');
  return (request, response, next) =>
    parseMultipart(request, response, (error: unknown) =>
      next(error ? toUploadError(error) : undefined),
    );
}

export function createPhotoRouter(context: ServerContext): Router {
  const router = Router().use(requireSession(context));

  router.post('/', createUploadParser(), async (request, response) => {
    if (!request.file) throw new ApiError('invalid_request', 'file: Expected a JPEG file.');
    const { id } = parseRequest(photoIdSchema, request.body);
    const remoteUrl = await savePhoto(
      context,
      getSession(response).userId,
      id,
      request.file.buffer,
    );
    response.json({ remoteUrl });
  });

  router.get('/:id', async (request, response) => {
    const { id } = parseRequest(photoIdSchema, request.params);
    const { size } = parseRequest(photoQuerySchema, request.query);
    const bytes = await readPhoto(context, getSession(response).userId, id, size);
    response.type('jpeg').send(bytes);
  });

  router.delete('/:id', async (request, response) => {
    const { id } = parseRequest(photoIdSchema, request.params);
    await deletePhoto(context, getSession(response).userId, id);
    response.status(204).end();
  });

  return router;
}
