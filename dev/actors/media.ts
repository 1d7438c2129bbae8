import { type AnswerOf, type Endpoint, type InputOf, pathFor } from '@rumfa/contract/core/endpoint';
import { mediaEndpoints, type MediaKind } from '@rumfa/contract/media/endpoints';
import sharp from 'sharp';

import { readResponse } from '../api-client';

interface UploadTarget {
  url: string;
  token: string;
}

/** Posts `file` to a multipart endpoint. */
export async function uploadFile<E extends Endpoint>(
  { url, token }: UploadTarget,
  endpoint: E,
  input: InputOf<E>,
  file: Uint8Array | string,
): Promise<AnswerOf<E>> {
  const form = new FormData();
  form.append('file', new Blob([file]));
  const response = await fetch(url + pathFor(endpoint, input), {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body: form,
  });
  return (await readResponse(response)) as AnswerOf<E>;
}

export async function uploadMedia(
  target: UploadTarget,
  file: Uint8Array | string,
  kind: MediaKind = 'photo',
): Promise<string> {
  const { url } = await uploadFile(target, mediaEndpoints.mediaUpload, { query: { kind } }, file);
  return url;
}

/** Rasterises an SVG illustration and uploads it as a photo. */
export async function uploadIllustration(target: UploadTarget, svg: string): Promise<string> {
  return uploadMedia(target, await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer());
}
