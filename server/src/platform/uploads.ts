import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { refusal } from '@rumfa/contract/core/refusal';
import { BYTES_PER_MEGABYTE } from '@rumfa/contract/media/schemas';
import type { FastifyRequest } from 'fastify';
import formidable, { multipart } from 'formidable';

import type { Route } from './routes';
import type { Runtime } from './runtime';

const FORM_LIMITS = {
  maxFiles: 1,
  maxFields: 10,
  maxFieldsSize: 10_000,
  allowEmptyFiles: true,
  minFileSize: 0,
};

/** Lets `addRoute` receive multipart/form-data, and no other content type. */
export function acceptUploads(addRoute: Route): Route {
  return (http, runtime) =>
    void http.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      // The body stays unread until the handler calls receiveUpload.
      scope.addContentTypeParser('multipart/form-data', (_request, _body, done) => done(null));
      addRoute(scope, runtime);
    });
}

async function saveFilePart(
  request: FastifyRequest,
  uploadDir: string,
  maxMegabytes: number,
): Promise<string> {
  const malformedUpload = refusal('invalid_input', 'Send one whole file as multipart/form-data.');
  // The parser would wait forever on a request that was aborted before it started listening.
  if (request.raw.destroyed) throw malformedUpload;

  const parser = formidable({
    ...FORM_LIMITS,
    uploadDir,
    maxFileSize: maxMegabytes * BYTES_PER_MEGABYTE,
    enabledPlugins: [multipart],
  });
  const [, filesByField] = await parser.parse(request.raw).catch((error: { httpCode?: number }) => {
    if (error.httpCode === 413)
      throw refusal('too_large', `Send one file of at most ${maxMegabytes} MB.`);
    throw error.httpCode ? malformedUpload : error;
  });
  const [file] = Object.values(filesByField).flat();
  if (!file) throw malformedUpload;
  return file.filepath;
}

/** Streams the request's file to a temporary path, which is deleted after `processFile` settles. */
export async function receiveUpload<Result>(
  { settings }: Runtime,
  request: FastifyRequest,
  maxMegabytes: number,
  processFile: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  // On the media volume, so that processFile can move the file with a rename.
  const temporaryDirectory = await mkdtemp(join(settings.MEDIA_DIR, 'upload-'));
  try {
    return await processFile(await saveFilePart(request, temporaryDirectory, maxMegabytes));
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true, maxRetries: 2 });
  }
}
