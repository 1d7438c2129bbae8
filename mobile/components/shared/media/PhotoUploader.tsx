import { mediaEndpoints } from '@rumfa/contract/media/endpoints';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUpload } from '@/hooks/use-upload';

/** A failed upload marks the app offline, so retrying on every reconnect could loop forever. */
const MAX_AUTOMATIC_ATTEMPTS = 3;

interface PhotoUploaderProps {
  fileUri: string;
  onUploaded(url: string): void;
}

/** Uploads one local photo whenever the app is online. Key it by `fileUri`. */
export function PhotoUploader({ fileUri, onUploaded }: PhotoUploaderProps): ReactNode {
  const isOnline = useIsOnline();
  const automaticAttemptsRef = useRef(0);
  const { startUpload, progress, error, data } = useUpload(mediaEndpoints.mediaUpload);

  function uploadPhoto(): void {
    if (progress === null) void startUpload({ query: { kind: 'photo' } }, fileUri);
  }

  const handleOnline = useEffectEvent(() => {
    automaticAttemptsRef.current += 1;
    if (automaticAttemptsRef.current <= MAX_AUTOMATIC_ATTEMPTS) uploadPhoto();
  });
  useEffect(() => {
    if (isOnline) handleOnline();
  }, [isOnline]);

  // An effect event, because the caller's photo list may change during the upload.
  const handleUploaded = useEffectEvent(onUploaded);
  useEffect(() => {
    if (data) handleUploaded(data.url);
  }, [data]);

  if (progress !== null) return <ProgressBar label="Uploading photo" fraction={progress} />;
  if (!isOnline)
    return (
      <Notice
        icon="cloud-offline-outline"
        message="New photos will upload when you are back online."
      />
    );
  return (
    error && (
      <Notice
        tone="bad"
        message={error.message}
        control={<Button label="Retry" shape="compact" fill="white" onPress={uploadPhoto} />}
      />
    )
  );
}
