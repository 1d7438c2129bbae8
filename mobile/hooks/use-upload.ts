import type { AnswerOf, Endpoint, InputOf } from '@rumfa/contract/core/endpoint';
import { useEffect, useRef, useState } from 'react';

import type { RequestError, RequestResult } from '@/lib/backend/request-errors';
import { api } from '@/lib/store/api';
import type { CacheTag } from '@/lib/store/cache-tags';
import { useAppDispatch } from '@/lib/store/store-hooks';
import { uploadFile } from '@/lib/store/upload-file';

interface Upload<E extends Endpoint> {
  /** Cancels any upload in progress. Resolves with null after a failure or a cancellation. */
  startUpload(input: InputOf<E>, fileUri: string): Promise<AnswerOf<E> | null>;
  cancelUpload(): void;
  /** From 0 to 1 during an upload, otherwise null. */
  progress: number | null;
  /** `data` and `error` describe the last finished upload. */
  data: AnswerOf<E> | null;
  error: RequestError | undefined;
}

/**
 * Uploads one file at a time to a multipart endpoint, then invalidates `tags`.
 * Unmounting cancels the upload.
 */
export function useUpload<E extends Endpoint>(endpoint: E, tags: CacheTag[] = []): Upload<E> {
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [lastResult, setLastResult] = useState<RequestResult<AnswerOf<E> | null>>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startUpload(input: InputOf<E>, fileUri: string): Promise<AnswerOf<E> | null> {
    controllerRef.current?.abort();
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(0);
    setLastResult(undefined);

    // A native progress event can arrive after the response, or after a newer upload started.
    function onProgress(fraction: number): void {
      if (controllerRef.current === controller) setProgress(fraction);
    }

    const result = await dispatch(
      uploadFile(endpoint, input, { fileUri, signal: controller.signal, onProgress }),
    );
    if (controllerRef.current !== controller) return null;
    controllerRef.current = null;
    dispatch(api.util.invalidateTags(tags));
    setProgress(null);
    setLastResult(result);
    return result.data ?? null;
  }

  return {
    startUpload,
    cancelUpload: () => controllerRef.current?.abort(),
    progress,
    data: lastResult?.data ?? null,
    error: lastResult?.error,
  };
}
