import { useState, type ReactElement } from 'react';

import { useServices } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Overlay } from '@/components/ui/Overlay';
import type { PastedLine } from '@/lib/domain/editor/parsePastedList';
import { describeLineCounts, insertPastedLines } from '@/lib/domain/editor/pastedLines';
import type { EditorSession } from '@/store/editorSession';

import { applyEdit } from '../applyEdit';
import { useDiscardGuard } from '../useDiscardGuard';
import { PastedLinesScreen } from './PastedLinesScreen';
import { PasteTextScreen } from './PasteTextScreen';

type PasteListOverlayProps = { session: EditorSession; sectionId: string; onClose: () => void };

/** Turns pasted text into fields in two steps. The text stays mounted under its review. */
export function PasteListOverlay({
  session,
  sectionId,
  onClose,
}: PasteListOverlayProps): ReactElement {
  const context = useServices();
  const guard = useDiscardGuard(onClose);
  const [parsedLines, setParsedLines] = useState<PastedLine[] | null>(null);
  const closeReview = (): void => setParsedLines(null);

  const addLines = useAction('editTemplate', async (lines: PastedLine[]) => {
    await applyEdit(session, {
      update: (template) => insertPastedLines(context, template, sectionId, lines),
      undoMessage: `Added ${describeLineCounts(lines)}`,
    });
    onClose();
  });

  return (
    <>
      <Overlay label="Paste a list" onClose={guard.requestClose}>
        <PasteTextScreen guard={guard} onParsed={setParsedLines} />
      </Overlay>
      {parsedLines && (
        <Overlay label="Check the list" onClose={closeReview}>
          <PastedLinesScreen initialLines={parsedLines} onAdd={addLines.run} onBack={closeReview} />
        </Overlay>
      )}
    </>
  );
}
