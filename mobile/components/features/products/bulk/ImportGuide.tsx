import { formatCount } from '@rumfa/contract/core/format-count';
import { IMPORT_LIMITS } from '@rumfa/contract/products/catalogue-endpoints';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const EXAMPLE_ROWS = [
  ['Name', 'Variation', 'Price', 'Stock'],
  ['Moi moi', '', '800', '40'],
  ['Zobo', 'Cup', '1,000', ''],
  ['Zobo', 'Litre', '2,500', '12'],
];

const COLUMN_CLASSES = ['flex-[1.3]', 'flex-[1.6]', 'flex-[1.1]', 'flex-1'];

export function ImportGuide(): ReactNode {
  return (
    <>
      <Card title="Lay out your spreadsheet">
        <View className="overflow-hidden rounded-12 border border-edge">
          {EXAMPLE_ROWS.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              className={clsx(
                'flex-row gap-1 px-3 py-2',
                rowIndex === 0 ? 'bg-brand-soft' : 'border-t border-rule',
              )}
            >
              {cells.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  variant={rowIndex === 0 ? 'chip' : 'caption'}
                  className={COLUMN_CLASSES[columnIndex]}
                  maxFontSizeMultiplier={1.3}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
        <Text>
          A new product needs a Name and a Price. You can also add Category, Variation, Stock, Low
          stock at and Available, in any order.
        </Text>
      </Card>
      <Card title="Save it as “CSV UTF-8”">
        <Text>
          A file can have up to {formatCount(IMPORT_LIMITS.rows)} rows and {IMPORT_LIMITS.megabytes}{' '}
          MB. To change products that you already sell, export them first and edit that file.
        </Text>
        <Text>You will see what is added and changed before anything is saved.</Text>
      </Card>
    </>
  );
}
