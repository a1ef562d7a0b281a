import { removeAttachments } from '@/lib/domain/form/attachments';
import { loadForm } from '@/lib/services/forms';
import { createFormWriter } from '@/lib/services/formWriter';
import { startServices } from '@/lib/services/startup';
import { deleteOrphanedFiles } from '@/lib/services/storedFiles';
import { FormSession } from '@/store/formSession';
import { useToastStore } from '@/store/toastStore';

import {
  answerField,
  attachImage,
  buildField,
  buildForm,
  buildTemplate,
  getEvaluatedField,
} from '../support/builders';
import {
  createTestContext,
  limitDatabaseSize,
  listStoredFiles,
  storeForm,
  storeTestImage,
} from '../support/services';

const notes = buildField({ type: 'multiline' });
const signature = buildField({ type: 'signature', required: true });
const form = buildForm(buildTemplate({ fields: [notes, signature] }));
const LONG_TEXT = 'x'.repeat(40_000);

let context;
let session;
beforeEach(async () => {
  context = await createTestContext();
  await storeForm(context, form);
  session = new FormSession(context, form, createFormWriter(context, form));
});

const typeNotes = (text) => session.updateForm((open) => answerField(open, notes, text));
const loadNotes = async () => getEvaluatedField(await loadForm(context, form.id), notes).value;
const pressUndo = () => useToastStore.getState().toast.action.onPress();

async function signForm() {
  const image = await storeTestImage(context, { kind: 'signature' });
  await session.updateForm((open) => attachImage(open, signature, image));
}

async function clearSignature() {
  const { content } = session.getForm();
  session.setContentWithUndo(removeAttachments(content, [content.attachments[0].id]), {
    message: 'Cleared',
  });
  await session.save();
}

it('stores the last of several changes that overlap', async () => {
  await Promise.all(['a', 'ab', 'abc'].map(typeNotes));
  expect(await loadNotes()).toBe('abc');
});

it('stores a form as Complete after Finish', async () => {
  await signForm();

  expect(await session.finish()).toBe('completed');
  expect((await loadForm(context, form.id)).status).toBe('complete');
});

it('completes on a second Finish once the missing field is answered', async () => {
  await session.finish();
  await signForm();

  expect(await session.finish()).toBe('completed');
});

describe('on a full disk', () => {
  let freeDiskSpace;
  beforeEach(async () => {
    await typeNotes('abc');
    await signForm();
    freeDiskSpace = await limitDatabaseSize(context);
    await typeNotes(LONG_TEXT);
  });

  it('keeps the last saved state', async () => {
    expect(session.status.getState().failure).toMatchObject({ hasUnsavedChanges: true });
    expect(await loadNotes()).toBe('abc');
  });

  it('saves the failed change once there is space', async () => {
    await freeDiskSpace();
    await session.save();

    expect(await loadNotes()).toBe(LONG_TEXT);
  });

  it('leaves the form a Draft after Finish', async () => {
    expect(await session.finish()).toBe('unsaved');
    expect(session.getForm().status).toBe('draft');
  });
});

describe('after a signature is cleared', () => {
  beforeEach(async () => {
    await signForm();
    await clearSignature();
  });

  it('blocks Finish both times', async () => {
    expect([await session.finish(), await session.finish()]).toEqual(['blocked', 'blocked']);
  });

  it('leaves no file after Finish', async () => {
    await session.finish();
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('leaves no file after the next change', async () => {
    await typeNotes('a');
    expect(await listStoredFiles(context)).toEqual([]);
  });

  it('restores the row and its file on Undo', async () => {
    pressUndo();
    await session.close();

    const { attachments } = (await loadForm(context, form.id)).content;
    expect(await listStoredFiles(context)).toEqual([attachments[0].filePath]);
  });

  it('withdraws Undo at the next change', async () => {
    await typeNotes('a');
    expect(useToastStore.getState().toast).toBeNull();
  });
});

it('removes "Changed after signing" when the change is undone', async () => {
  await signForm();
  session.setContentWithUndo(answerField(session.getForm(), notes, 'Later').content, {
    message: 'Copied',
  });

  pressUndo();

  expect(session.getForm().content.attachments[0].isChangedAfterSigning).toBe(false);
});

it("keeps an earlier launch's file through the start-up cleanup while Undo can restore it", async () => {
  await signForm();
  context = await startServices(context);
  session = new FormSession(
    context,
    session.getForm(),
    createFormWriter(context, session.getForm())
  );
  await clearSignature();

  await deleteOrphanedFiles(context);

  expect(await listStoredFiles(context)).toHaveLength(1);
});
