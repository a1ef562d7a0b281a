import { toWallClock } from '@/lib/domain/dates';
import { renderCombinedPdf } from '@/lib/services/combinedPdf';
import type { ServiceContext } from '@/lib/services/context';
import { exportCsv } from '@/lib/services/csvExport';
import type { SharedFile } from '@/lib/services/sharedFiles';
import { runWithProgress } from '@/store/progressStore';

const EXPORTERS = {
  csv: { progressTitle: 'Making the spreadsheet', exportForms: exportCsv },
  pdf: { progressTitle: 'Making the PDF', exportForms: renderCombinedPdf },
};

export type ExportFormat = keyof typeof EXPORTERS;

type ExportRequest = { format: ExportFormat; name: string; formIds: string[] };

/** Takes `formIds` newest first, as lists have them, and exports them oldest first. Null if cancelled. */
export async function prepareExportFile(
  context: ServiceContext,
  { format, name, formIds }: ExportRequest
): Promise<SharedFile | null> {
  const { progressTitle, exportForms } = EXPORTERS[format];
  const bytes = await runWithProgress(progressTitle, formIds.length, (options) =>
    exportForms(context, formIds.toReversed(), options)
  );
  return (
    bytes && {
      name: `${name} ${toWallClock(context.getCurrentTime(), 'date')}`,
      extension: format,
      bytes,
    }
  );
}
