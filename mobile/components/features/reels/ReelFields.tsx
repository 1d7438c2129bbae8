import { countCharacters } from '@rumfa/contract/core/fields';
import { MAX_CAPTION_LENGTH } from '@rumfa/contract/reels/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TargetRow } from '@/components/shared/ads/TargetRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { TextField } from '@/components/ui/TextField';

import { useReelDraft } from './use-reel-draft';

function openLinkPicker(): void {
  router.push('/reels/link');
}

export function ReelFields({ captionError }: { captionError: string | undefined }): ReactNode {
  const { draft, updateDetails } = useReelDraft();
  return (
    <>
      <Card>
        <TextField
          label="Caption"
          placeholder="What should customers know?"
          multiline
          value={draft.caption}
          hint={`${countCharacters(draft.caption.trim())} of ${MAX_CAPTION_LENGTH}`}
          error={captionError}
          onChangeText={(caption) => updateDetails({ caption })}
        />
      </Card>
      {draft.linkedItem ? (
        <TargetRow
          target={draft.linkedItem}
          caption={draft.linkedItem.priceLabel}
          control={
            <IconButton
              icon="close"
              label="Remove link"
              fill="grey"
              onPress={() => updateDetails({ linkedItem: null })}
            />
          }
          onPress={openLinkPicker}
        />
      ) : (
        <LinkRow
          icon="pricetag-outline"
          title="Link a product or service"
          caption="Customers can go straight to it"
          onPress={openLinkPicker}
        />
      )}
    </>
  );
}
