import { countOf } from '@rumfa/contract/core/words';
import type { ImportPreview, StockMode } from '@rumfa/contract/products/catalogue-endpoints';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Totals } from '@/components/ui/Totals';
import type { Tone } from '@/constants/theme';

function EntriesCard({
  title,
  tone,
  count,
  entries,
}: ImportPreview['added'] & { title: string; tone: Tone }): ReactNode {
  if (count === 0) return null;
  return (
    <Card title={title}>
      {entries.map(({ rowNumber, name, detail }, index) => (
        <Fragment key={index}>
          <Divider />
          <View accessible className="flex-row items-start gap-3">
            <View className="flex-1">
              <Text variant="strong">{name || 'No name'}</Text>
              <Text variant="caption">{detail}</Text>
            </View>
            <Badge label={`Row ${rowNumber}`} tone={tone} />
          </View>
        </Fragment>
      ))}
      {count > entries.length && <Text variant="label">and {count - entries.length} more</Text>}
    </Card>
  );
}

interface ImportPreviewCardsProps {
  preview: ImportPreview;
  stockMode: StockMode;
  isImporting: boolean;
  onStockModeChange(stockMode: StockMode): void;
}

export function ImportPreviewCards({
  preview,
  stockMode,
  isImporting,
  onStockModeChange,
}: ImportPreviewCardsProps): ReactNode {
  const { added, changed, refused, unchangedCount, changesStock, ignoredColumns } = preview;
  return (
    <>
      <Card>
        <Totals
          lines={[
            { label: 'To add', value: countOf(added.count, 'product') },
            { label: 'To change', value: countOf(changed.count, 'product') },
            { label: 'Already the same', value: countOf(unchangedCount, 'product') },
            { label: 'Refused', value: countOf(refused.count, 'row') },
          ]}
        />
        {refused.count > 0 && (
          <Notice
            tone="bad"
            message="Nothing is imported while a row is refused. Correct the file, then choose it again."
          />
        )}
        {ignoredColumns.length > 0 && (
          <Notice message={`Columns that Rumfa does not use: ${ignoredColumns.join(', ')}.`} />
        )}
      </Card>
      {refused.count === 0 && (changesStock || stockMode === 'keep') && (
        <Card>
          <ToggleRow
            label="Replace stock counts"
            caption="Switch off if you have sold any since this file was made."
            value={stockMode === 'replace'}
            disabled={isImporting}
            onChange={(replacesStock) => onStockModeChange(replacesStock ? 'replace' : 'keep')}
          />
        </Card>
      )}
      <EntriesCard title="Rows to correct" tone="bad" {...refused} />
      <EntriesCard title="Will be changed" tone="caution" {...changed} />
      <EntriesCard title="Will be added" tone="good" {...added} />
    </>
  );
}
