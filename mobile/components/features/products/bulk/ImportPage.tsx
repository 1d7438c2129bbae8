import { countOf } from '@rumfa/contract/core/words';
import { BYTES_PER_MEGABYTE } from '@rumfa/contract/media/schemas';
import {
  catalogueEndpoints,
  IMPORT_LIMITS,
  type StockMode,
} from '@rumfa/contract/products/catalogue-endpoints';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useUpload } from '@/hooks/use-upload';
import { useWorkplace } from '@/hooks/use-workplace';
import { NO_RESPONSE_STATUS } from '@/lib/backend/request-errors';
import type { PickedDocument } from '@/lib/ports/documents';
import { usePorts } from '@/lib/ports/ports-context';
import { showToast } from '@/lib/toast';

import { ImportGuide } from './ImportGuide';
import { ImportPreviewCards } from './ImportPreviewCards';

interface ImportRequest {
  /** Made once for each choice of file and stock mode, so that a retry is idempotent. */
  id: string;
  file: PickedDocument;
  stockMode: StockMode;
}

export function ImportPage(): ReactNode {
  const { branchId } = useWorkplace();
  const { documents } = usePorts();
  const leavePage = useLeavePage();
  const previewUpload = useUpload(catalogueEndpoints.catalogueImportPreview);
  const importUpload = useUpload(catalogueEndpoints.catalogueImport, ['product']);
  const [request, setRequest] = useState<ImportRequest>();
  const [failedRequest, setFailedRequest] = useState<ImportRequest>();

  function loadPreview(newRequest: ImportRequest): void {
    setRequest(newRequest);
    void previewUpload.startUpload(
      { branchId, query: { stockMode: newRequest.stockMode } },
      newRequest.file.uri,
    );
  }

  async function chooseFile(): Promise<void> {
    const file = await documents
      .pickDocument()
      .catch(() => showToast('bad', 'That file could not be opened. Try another one.'));
    if (!file) return;
    if (file.sizeBytes > IMPORT_LIMITS.megabytes * BYTES_PER_MEGABYTE) {
      return showToast(
        'bad',
        `That file is over ${IMPORT_LIMITS.megabytes} MB. Split it into smaller files.`,
      );
    }
    loadPreview({ id: randomUUID(), file, stockMode: 'replace' });
  }

  async function importFile(submittedRequest: ImportRequest): Promise<void> {
    const { file, ...query } = submittedRequest;
    const result = await importUpload.startUpload({ branchId, query }, file.uri);
    if (!result) return setFailedRequest(submittedRequest);
    showToast(
      'good',
      `Added ${countOf(result.addedCount, 'product')} and changed ${result.changedCount}.`,
    );
    leavePage();
  }

  const preview = previewUpload.data;
  const isImporting = importUpload.progress !== null;
  const importError = failedRequest === request ? importUpload.error : undefined;
  const importCount =
    preview?.refused.count === 0 ? preview.added.count + preview.changed.count : 0;
  const footer =
    request && importCount > 0 ? (
      <>
        {importError && <Notice tone="bad" message={importError.message} />}
        <MutationButton
          label={`Import ${countOf(importCount, 'product')}`}
          shape="block"
          isLoading={isImporting}
          onPress={() => importFile(request)}
        />
      </>
    ) : (
      <MutationButton
        label={request ? 'Choose another file' : 'Choose a CSV file'}
        shape="block"
        onPress={chooseFile}
      />
    );

  return (
    <StackPage title="Import products" footer={footer}>
      <PageScroll>
        {request ? (
          <>
            <Row
              title={request.file.name}
              leading={<IconDisc icon="document-text-outline" />}
              control={
                <MutationButton
                  label="Change"
                  accessibleLabel="Change file"
                  shape="compactPill"
                  fill="grey"
                  disabled={isImporting}
                  onPress={chooseFile}
                />
              }
            />
            {previewUpload.progress !== null && (
              <Card>
                <ProgressBar label="Checking the file" fraction={previewUpload.progress} />
              </Card>
            )}
            {previewUpload.error && (
              <Notice
                tone="bad"
                message={previewUpload.error.message}
                control={
                  previewUpload.error.status === NO_RESPONSE_STATUS && (
                    <MutationButton
                      label="Retry"
                      shape="compact"
                      fill="white"
                      onPress={() => loadPreview(request)}
                    />
                  )
                }
              />
            )}
            {preview && (
              <ImportPreviewCards
                preview={preview}
                stockMode={request.stockMode}
                isImporting={isImporting}
                onStockModeChange={(stockMode) =>
                  loadPreview({ ...request, id: randomUUID(), stockMode })
                }
              />
            )}
          </>
        ) : (
          <ImportGuide />
        )}
      </PageScroll>
    </StackPage>
  );
}
