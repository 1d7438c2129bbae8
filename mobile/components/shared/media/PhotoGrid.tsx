import { isMediaUrl } from '@rumfa/contract/media/schemas';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, View } from 'react-native';

import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { resolveMediaUri } from '@/lib/media-uri';
import { usePorts } from '@/lib/ports/ports-context';

import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoUploader } from './PhotoUploader';
import { Thumbnail } from './Thumbnail';

const TILE_SIZE = 70;

export interface PhotoGridProps extends FieldFrameProps {
  /** Media URLs, and local file URIs that are replaced by URLs as their uploads finish. */
  uris: string[];
  maxCount: number;
  /** Set when a draft stores `uris`. Otherwise unmounting deletes the files that were not uploaded. */
  keepsLocalFiles?: boolean;
  onChange(uris: string[]): void;
}

/** Adds, uploads, reorders, views and removes photos. */
export function PhotoGrid({
  uris,
  maxCount,
  keepsLocalFiles = false,
  onChange,
  ...frameProps
}: PhotoGridProps): ReactNode {
  const { backend, photos, localFiles } = usePorts();
  const sourceSheet = useDisclosure();
  const viewer = useDisclosure();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedUri = uris[selectedIndex];
  const localUris = uris.filter((uri) => !isMediaUrl(uri));
  const [uploadingUri] = localUris;

  const handleUnmount = useEffectEvent(() => {
    if (keepsLocalFiles) return;
    for (const uri of localUris) void localFiles.deleteFile(uri);
  });
  useEffect(() => () => handleUnmount(), []);

  function replacePhoto(uri: string, replacements: string[]): void {
    const index = uris.indexOf(uri);
    onChange([...uris.slice(0, index), ...replacements, ...uris.slice(index + 1)]);
    if (!isMediaUrl(uri)) void localFiles.deleteFile(uri);
  }

  function removePhoto(uri: string): void {
    setSelectedIndex(-1);
    replacePhoto(uri, []);
  }

  function movePhoto(uri: string, newIndex: number): void {
    const otherUris = uris.filter((_, index) => index !== selectedIndex);
    onChange([...otherUris.slice(0, newIndex), uri, ...otherUris.slice(newIndex)]);
    setSelectedIndex(newIndex);
  }

  return (
    <FieldFrame {...frameProps}>
      <View className="flex-row flex-wrap gap-1">
        {uris.map((uri, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={`${frameProps.label} ${index + 1} of ${uris.length}${isMediaUrl(uri) ? '' : ', not uploaded yet'}`}
            aria-expanded={index === selectedIndex}
            onPress={() => setSelectedIndex(index === selectedIndex ? -1 : index)}
            className={`rounded-22 border-2 p-0.5 active:opacity-70 ${index === selectedIndex ? 'border-ink' : 'border-transparent'}`}
          >
            <Thumbnail uri={uri} size={TILE_SIZE} />
            {!isMediaUrl(uri) && (
              <View className="absolute bottom-1.5 right-1.5">
                <IconDisc icon="cloud-upload-outline" size={28} />
              </View>
            )}
          </Pressable>
        ))}
        {uris.length < maxCount && (
          <Pressable
            role="button"
            aria-label={`Add ${frameProps.label.toLowerCase()}`}
            onPress={sourceSheet.open}
            className="m-1 items-center justify-center gap-1 rounded-16 bg-brand-soft active:opacity-70"
            style={{ width: TILE_SIZE, height: TILE_SIZE }}
          >
            <Icon name="camera-outline" size={24} />
            <Text variant="badge">Add</Text>
          </Pressable>
        )}
      </View>
      {selectedUri !== undefined && (
        <View className="flex-row gap-2 p-1">
          {uris.length > 1 && (
            <>
              <IconButton
                icon="arrow-back"
                label="Move earlier"
                fill="grey"
                disabled={selectedIndex === 0}
                onPress={() => movePhoto(selectedUri, selectedIndex - 1)}
              />
              <IconButton
                icon="arrow-forward"
                label="Move later"
                fill="grey"
                disabled={selectedIndex === uris.length - 1}
                onPress={() => movePhoto(selectedUri, selectedIndex + 1)}
              />
            </>
          )}
          <IconButton
            icon="expand-outline"
            label="View full screen"
            fill="grey"
            onPress={viewer.open}
          />
          <IconButton
            icon="trash-outline"
            label="Remove photo"
            fill="grey"
            onPress={() => removePhoto(selectedUri)}
          />
        </View>
      )}
      {uploadingUri !== undefined && (
        <PhotoUploader
          key={uploadingUri}
          fileUri={uploadingUri}
          onUploaded={(url) => replacePhoto(uploadingUri, [url])}
        />
      )}
      {sourceSheet.isOpen && (
        <PhotoSourceSheet
          maxCount={maxCount - uris.length}
          onPick={(pickedUris) => onChange([...uris, ...pickedUris])}
          onClose={sourceSheet.close}
        />
      )}
      {viewer.isOpen && (
        <photos.Viewer
          uris={uris.map((uri) => resolveMediaUri(backend, uri))}
          initialIndex={selectedIndex}
          onClose={viewer.close}
        />
      )}
    </FieldFrame>
  );
}
