import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { PermissionPanel } from '@/components/ui/PermissionPanel';
import { Sheet } from '@/components/ui/Sheet';
import type { PhotoSource } from '@/lib/ports/photos';
import { usePorts } from '@/lib/ports/ports-context';
import { showToast } from '@/lib/toast';

const SOURCES = {
  camera: {
    label: 'Take a photo',
    icon: 'camera-outline',
    settingName: 'Camera',
    alternative: 'library',
  },
  library: {
    label: 'Choose from gallery',
    icon: 'images-outline',
    settingName: 'Photos',
    alternative: 'camera',
  },
} as const;

interface PhotoSourceSheetProps {
  maxCount: number;
  /** Receives local file URIs. */
  onPick(uris: string[]): void;
  onClose(): void;
}

function reportUnreadablePhoto(): string[] {
  showToast('bad', 'That photo could not be opened. Try another one.');
  return [];
}

export function PhotoSourceSheet({ maxCount, onPick, onClose }: PhotoSourceSheetProps): ReactNode {
  const { photos, openSettings } = usePorts();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [pickedUris, setPickedUris] = useState<string[]>([]);

  // An effect event, because an upload may change the caller's photo list while the picker is open.
  const deliverPhotos = useEffectEvent((uris: string[]) => {
    onPick(uris);
    onClose();
  });
  useEffect(() => {
    if (pickedUris.length > 0) deliverPhotos(pickedUris);
  }, [pickedUris]);

  // The sheet stays mounted meanwhile: iOS cannot present a picker while a modal is being dismissed.
  async function pickPhotos(source: PhotoSource): Promise<void> {
    setActiveSource(source);
    const result = await photos.pickPhotos(source, maxCount).catch(reportUnreadablePhoto);
    setActiveSource(null);
    if (result === 'denied') setDeniedSource(source);
    else setPickedUris(result);
  }

  const denied = deniedSource && SOURCES[deniedSource];
  return (
    <Sheet title="Add a photo" onClose={onClose}>
      {denied ? (
        <PermissionPanel
          icon={denied.icon}
          title={`Rumfa needs access to ${denied.settingName}`}
          message={`Open Settings, allow ${denied.settingName} for Rumfa, then come back here.`}
          alternative={{
            label: SOURCES[denied.alternative].label,
            onPress: () => pickPhotos(denied.alternative),
          }}
          onOpenSettings={() => {
            setDeniedSource(null);
            openSettings();
          }}
        />
      ) : (
        (['camera', 'library'] as const).map((source) => (
          <Button
            key={source}
            label={SOURCES[source].label}
            icon={SOURCES[source].icon}
            fill={source === 'camera' ? 'brand' : 'grey'}
            isLoading={activeSource === source}
            onPress={() => pickPhotos(source)}
          />
        ))
      )}
    </Sheet>
  );
}
