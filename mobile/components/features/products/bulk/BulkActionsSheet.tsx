import { catalogueEndpoints } from '@rumfa/contract/products/catalogue-endpoints';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LinkRow } from '@/components/ui/LinkRow';
import { Loader } from '@/components/ui/Loader';
import { Sheet } from '@/components/ui/Sheet';
import { useDocuments } from '@/hooks/use-documents';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';

export function BulkActionsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { branchId } = useWorkplace();
  const canCopy = usePermission(catalogueEndpoints.catalogueCopy.access);
  const documents = useDocuments();
  const exportFile = {
    name: 'products.csv',
    mimeType: 'text/csv',
    content: documents.createDownload(catalogueEndpoints.catalogueExport, { branchId }),
  };

  function openPage(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title="Many at once" onClose={onClose}>
      {documents.isBusy ? (
        <View className="items-center py-16">
          <Loader />
        </View>
      ) : (
        <View className="-mx-4">
          <LinkRow
            icon="cloud-upload-outline"
            title="Import CSV"
            caption="Add or change from a spreadsheet"
            onPress={() => openPage('/products/import')}
          />
          <LinkRow
            icon="download-outline"
            title="Export CSV"
            caption="Save all products on this phone"
            onPress={() => documents.saveFile(exportFile)}
          />
          <LinkRow
            icon="share-outline"
            title="Share CSV"
            caption="Send all products to another app"
            onPress={() => documents.shareFile(exportFile)}
          />
          {canCopy && (
            <LinkRow
              icon="copy-outline"
              title="Copy to another branch"
              caption="With photos, variations and options"
              onPress={() => openPage('/products/copy')}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}
