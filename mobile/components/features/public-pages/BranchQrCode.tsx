import { foldForSearch } from '@rumfa/contract/core/words';
import { type ReactNode, useRef } from 'react';
import { Pressable, View } from 'react-native';
import type Svg from 'react-native-svg';

import type { GlyphName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { useDocuments } from '@/hooks/use-documents';
import { useWorkplace } from '@/hooks/use-workplace';
import { copyLink } from '@/lib/links';
import type { OutputFile } from '@/lib/ports/documents';

import { renderTableCard, SCAN_PROMPTS } from './table-card';

interface ActionTileProps {
  icon: GlyphName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

function ActionTile({ icon, label, disabled, onPress }: ActionTileProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 py-3.5 active:opacity-60"
    >
      <IconDisc icon={icon} />
      <Text variant="chip" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

function getImageName(branchName: string): string {
  const words = foldForSearch(branchName).match(/[a-z\d]+/g) ?? [];
  return `${['qr-code', ...words].join('-')}.png`;
}

/** The code for the selected branch's page at `url`, with its save, share, copy and print actions. */
export function BranchQrCode({ url }: { url: string }): ReactNode {
  const workplace = useWorkplace();
  const { isBusy, saveFile, shareFile, printHtml } = useDocuments();
  const svgRef = useRef<Svg>(null);

  function exportImage(outputFile: (file: OutputFile) => void): void {
    svgRef.current?.toDataURL((base64) =>
      outputFile({
        name: getImageName(workplace.branchName),
        mimeType: 'image/png',
        content: { base64 },
      }),
    );
  }

  async function printTableCard(): Promise<void> {
    await printHtml(await renderTableCard(workplace, url));
  }

  return (
    <>
      <View className="gap-4 rounded-24 bg-brand p-5">
        <View>
          <Text variant="section" className="text-center">
            {workplace.businessName}
          </Text>
          <Text color="ink" className="text-center">
            {workplace.branchName}
          </Text>
        </View>
        <QrCode
          label={`QR code for ${workplace.businessName}`}
          url={url}
          svgRef={(svg) => {
            svgRef.current = svg;
          }}
        />
        <Text variant="strong" className="text-center">
          {SCAN_PROMPTS[workplace.category]}
        </Text>
      </View>
      <View className="flex-row rounded-22 bg-paper px-1">
        <ActionTile
          icon="download-outline"
          label="Save"
          disabled={isBusy}
          onPress={() => exportImage(saveFile)}
        />
        <ActionTile
          icon="share-outline"
          label="Share"
          disabled={isBusy}
          onPress={() => exportImage(shareFile)}
        />
        <ActionTile icon="link-outline" label="Copy link" onPress={() => copyLink(url)} />
        <ActionTile icon="print-outline" label="Print" disabled={isBusy} onPress={printTableCard} />
      </View>
    </>
  );
}
