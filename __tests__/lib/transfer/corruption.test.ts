import fc from 'fast-check';

import { countUserRecords } from '@/lib/database/recordRepository';
import { getErrorCode } from '@/lib/domain/errors';
import { loadForm } from '@/lib/services/forms';
import { previewImport } from '@/lib/services/importFile';
import { loadTemplate } from '@/lib/services/templates';
import { encodeFormArchive } from '@/lib/transfer/formArchive';
import { encodeTemplateFile } from '@/lib/transfer/templateFile';

import { formWithFilesArbitrary } from '../../support/formArbitraries';
import { createTestContext, listStoredFiles } from '../../support/services';
import { editArchive, importBytes, storeFormWithFiles } from '../../support/transferFiles';

const PARAMETERS = { seed: 20270108, numRuns: 150 };

const offsetArbitrary = fc.noBias(fc.nat());
const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.uuid(),
  fc.constant(undefined)
);

let sender;
let recipient;
beforeEach(async () => {
  [sender, recipient] = [await createTestContext(), await createTestContext()];
});

function flipBit(bytes: Uint8Array, bitOffset: number) {
  const index = Math.floor(bitOffset / 8) % bytes.length;
  return bytes.with(index, bytes[index] ^ (1 << (bitOffset % 8)));
}

/** Every property and array element in `node`, at any depth. */
function listProperties(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.keys(node).flatMap((key) => [{ node, key }, ...listProperties(node[key])]);
}

async function readRecipientState() {
  return [await recipient.database.read(countUserRecords), await listStoredFiles(recipient)];
}

/** A refusal stores nothing, and an import stores a record that can be shared and read again. */
async function expectRefusalOrValidImport(bytes: Uint8Array) {
  const initialState = await readRecipientState();
  const { kind, id, error } = await importBytes(recipient, bytes).catch((cause) => ({
    error: cause,
  }));
  if (error) {
    expect(getErrorCode(error)).toBe('fileUnsupported');
    expect(await readRecipientState()).toEqual(initialState);
    return;
  }
  const sharedBytes =
    kind === 'form'
      ? await encodeFormArchive(recipient, await loadForm(recipient, id))
      : await encodeTemplateFile(recipient, await loadTemplate(recipient, id));
  expect(await previewImport(recipient, sharedBytes)).toMatchObject({ isCopy: true });
}

it('refuses or validly imports a template file with a flipped bit', async () => {
  const property = fc.asyncProperty(
    formWithFilesArbitrary,
    offsetArbitrary,
    async (formWithFiles, bitOffset) => {
      const { template } = await storeFormWithFiles(sender, formWithFiles);
      await expectRefusalOrValidImport(
        flipBit(await encodeTemplateFile(sender, template), bitOffset)
      );
    }
  );
  await fc.assert(property, PARAMETERS);
});

it('refuses or validly imports a form archive with any one property replaced', async () => {
  const property = fc.asyncProperty(
    formWithFilesArbitrary,
    offsetArbitrary,
    replacementArbitrary,
    async (formWithFiles, offset, replacement) => {
      const bytes = await encodeFormArchive(
        sender,
        await storeFormWithFiles(sender, formWithFiles)
      );
      const editedBytes = await editArchive(bytes, (document) => {
        const properties = listProperties(document);
        const { node, key } = properties[offset % properties.length];
        node[key] = replacement;
      });
      await expectRefusalOrValidImport(editedBytes);
    }
  );
  await fc.assert(property, PARAMETERS);
});

it('never reads different content from a form archive with a flipped bit or a missing end', async () => {
  const bytes = await encodeFormArchive(sender, await storeFormWithFiles(sender));
  const expectedPreview = await previewImport(recipient, bytes);
  const damagedArbitrary = fc.oneof(
    offsetArbitrary.map((bitOffset) => flipBit(bytes, bitOffset)),
    offsetArbitrary.map((offset) => bytes.slice(0, offset % bytes.length))
  );
  const property = fc.asyncProperty(damagedArbitrary, async (damagedBytes) => {
    const result = await previewImport(recipient, damagedBytes).catch(getErrorCode);
    expect(['fileUnsupported', expectedPreview]).toContainEqual(result);
  });
  await fc.assert(property, { ...PARAMETERS, numRuns: 500 });
});
