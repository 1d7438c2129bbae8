import { formatCount } from '@rumfa/contract/core/format-count';
import { walletEndpoints } from '@rumfa/contract/wallet/endpoints';
import { describePeriod, getStatementFileName } from '@rumfa/contract/wallet/labels';
import { MAX_PDF_ROWS, type StatementPeriod } from '@rumfa/contract/wallet/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { CheckRow } from '@/components/ui/CheckRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDocuments } from '@/hooks/use-documents';
import { useWorkplace } from '@/hooks/use-workplace';
import { useStatementDocument } from '@/lib/endpoints/wallet';
import type { OutputFile } from '@/lib/ports/documents';
import { showToast } from '@/lib/toast';

type ExportAction = 'shareFile' | 'saveFile';

export function StatementExportSheet({
  period,
  onClose,
}: {
  period: StatementPeriod;
  onClose(): void;
}): ReactNode {
  const { businessId } = useWorkplace();
  const documents = useDocuments();
  const statementDocument = useStatementDocument();
  const [format, setFormat] = useState<'pdf' | 'csv'>('pdf');
  const [runningAction, setRunningAction] = useState<ExportAction | null>(null);

  async function createFile(): Promise<OutputFile | null> {
    const name = getStatementFileName(period, format);
    const input = { businessId, query: period };
    if (format === 'csv') {
      return {
        name,
        mimeType: 'text/csv',
        content: documents.createDownload(walletEndpoints.statementCsv, input),
      };
    }
    const response = await statementDocument.mutate(input, ({ message }) =>
      showToast('bad', message),
    );
    return (
      response && { name, mimeType: 'application/pdf', content: { pdfFromHtml: response.html } }
    );
  }

  async function exportFile(action: ExportAction): Promise<void> {
    setRunningAction(action);
    const file = await createFile();
    if (file) await documents[action](file);
    setRunningAction(null);
  }

  const footer = (
    <>
      <MutationButton
        label="Share"
        icon="share-outline"
        isLoading={runningAction === 'shareFile'}
        disabled={runningAction === 'saveFile'}
        onPress={() => exportFile('shareFile')}
      />
      <MutationButton
        label="Save to phone"
        icon="download-outline"
        fill="grey"
        isLoading={runningAction === 'saveFile'}
        disabled={runningAction === 'shareFile'}
        onPress={() => exportFile('saveFile')}
      />
    </>
  );
  return (
    <Sheet title="Get statement" footer={footer} onClose={onClose}>
      <Text className="text-center">{describePeriod(period)}</Text>
      <View role="radiogroup" aria-label="Format" className="gap-1">
        <CheckRow
          role="radio"
          label="PDF"
          caption={`To read or print. Up to ${formatCount(MAX_PDF_ROWS)} transactions.`}
          isChecked={format === 'pdf'}
          onPress={() => setFormat('pdf')}
        />
        <CheckRow
          role="radio"
          label="CSV"
          caption="For Excel or your accountant. Any length."
          isChecked={format === 'csv'}
          onPress={() => setFormat('csv')}
        />
      </View>
    </Sheet>
  );
}
