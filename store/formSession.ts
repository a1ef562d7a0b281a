import { FormApi, type AnyFormApi } from '@tanstack/react-form';
import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue, yieldToEventLoop } from '@/lib/domain/concurrency';
import { getEvaluation } from '@/lib/domain/form/evaluateForm';
import { listBlockingFields } from '@/lib/domain/form/evaluation';
import { listAttachmentPaths, type Form, type FormContent } from '@/lib/domain/form/form';
import {
  completeForm,
  reopenForm,
  replaceContent,
  applyContent,
} from '@/lib/domain/form/formLifecycle';
import type { ServiceContext } from '@/lib/services/context';
import { recordError } from '@/lib/services/diagnostics';
import type { WriteForm } from '@/lib/services/formWriter';
import { deleteUnreferencedFiles } from '@/lib/services/storedFiles';

import { dismissToast, showToast, type Toast } from './toastStore';

type SessionStatus = {
  /** Set from a failed write until the next successful one. */
  failure: { error: unknown; hasUnsavedChanges: boolean } | null;
  /** How many operations of `runTask` have not ended. */
  pendingTaskCount: number;
  /** The keys of the fields that the user has left. */
  visitedKeys: ReadonlySet<string>;
  /** The key of the field that was last focused. */
  activeKey: string | null;
};

function validateForm({ value }: { value: { form: Form } }): string | undefined {
  const blockingCount = listBlockingFields(getEvaluation(value.form)).length;
  return blockingCount > 0 ? `blockingCount=${blockingCount}` : undefined;
}

/**
 * One open form: it applies changes, saves each of them, and deletes the files that they release.
 *
 * The form is a single TanStack value. With one TanStack field for each answer, every keystroke
 * would recompute the metadata of all fields.
 */
export class FormSession {
  readonly formApi: AnyFormApi;
  readonly status: StoreApi<SessionStatus> = createStore<SessionStatus>(() => ({
    failure: null,
    pendingTaskCount: 0,
    visitedKeys: new Set(),
    activeKey: null,
  }));

  private readonly context: ServiceContext;
  private readonly writeForm: WriteForm;
  /** Every file that the form has referred to and that has not been released. */
  private readonly trackedPaths: Set<string>;
  private readonly enqueueTask = createTaskQueue();
  private undo: { content: FormContent; toast: Toast } | null = null;

  constructor(context: ServiceContext, form: Form, writeForm: WriteForm) {
    this.context = context;
    this.writeForm = writeForm;
    this.trackedPaths = new Set(listAttachmentPaths(form.content));
    this.trackedPaths.forEach((path) => context.openedPaths.add(path));
    this.formApi = new FormApi({
      defaultValues: { form },
      canSubmitWhenInvalid: true,
      validators: { onSubmit: validateForm },
    });
  }

  getForm(): Form {
    return this.formApi.state.values.form;
  }

  /** Shows the change at once. Resolves with whether it was saved. */
  updateForm(update: (form: Form) => Form): Promise<boolean> {
    const form = update(this.getForm());
    this.discardUndo();
    listAttachmentPaths(form.content).forEach((path) => this.trackedPaths.add(path));
    this.formApi.setFieldValue('form', form, { dontUpdateMeta: true, dontValidate: true });
    return this.save();
  }

  setContent(content: FormContent): Promise<boolean> {
    return this.updateForm((form) => replaceContent(this.context, form, content));
  }

  /** Like `setContent`, and offers Undo in a toast until the next change. */
  setContentWithUndo(content: FormContent, text: Pick<Toast, 'message' | 'detail'>): void {
    const previousContent = this.getForm().content;
    void this.setContent(content);
    const undoChange = (): void =>
      void this.updateForm((form) => applyContent(this.context, form, previousContent));
    const toast = { ...text, action: { label: 'Undo', onPress: undoChange } };
    this.undo = { content: previousContent, toast };
    showToast(toast);
  }

  /** Runs an operation that changes the form later, such as storing photos. Finish and leaving wait for it. */
  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    this.status.setState((status) => ({ pendingTaskCount: status.pendingTaskCount + 1 }));
    try {
      return await this.enqueueTask(task);
    } finally {
      this.status.setState((status) => ({ pendingTaskCount: status.pendingTaskCount - 1 }));
    }
  }

  async saveAfterTasks(): Promise<boolean> {
    // The caller of one task can start another, as a picker does for its images.
    while (this.status.getState().pendingTaskCount > 0) await this.enqueueTask(yieldToEventLoop);
    return this.save();
  }

  async save(): Promise<boolean> {
    const form = this.getForm();
    try {
      await this.writeForm(form);
    } catch (error) {
      this.status.setState({ failure: { error, hasUnsavedChanges: true } });
      await recordError(this.context, 'saveForm', error);
      return false;
    }
    if (this.status.getState().failure) this.status.setState({ failure: null });
    if (form === this.getForm()) await this.releaseFiles();
    return true;
  }

  /** Replaces "Saved" with the cause when a file for this form could not be written. */
  reportFileFailure(error: unknown): void {
    this.status.setState(({ failure }) => ({
      failure: { error, hasUnsavedChanges: failure?.hasUnsavedChanges ?? false },
    }));
    void recordError(this.context, 'storeAttachment', error);
  }

  markVisited(key: string): void {
    const { visitedKeys } = this.status.getState();
    if (!visitedKeys.has(key)) this.status.setState({ visitedKeys: new Set(visitedKeys).add(key) });
  }

  async finish(): Promise<'completed' | 'blocked' | 'unsaved'> {
    this.discardUndo();
    if (!(await this.saveAfterTasks())) return 'unsaved';
    await this.formApi.handleSubmit();
    if (!this.formApi.state.isValid) return 'blocked';
    if (await this.updateForm((form) => completeForm(this.context, form))) return 'completed';
    // The screen returns to Draft and keeps showing why Finish failed.
    const { failure } = this.status.getState();
    await this.updateForm((form) => reopenForm(this.context, form));
    this.status.setState({ failure });
    return 'unsaved';
  }

  /** Ends Undo, and deletes the files that no stored row refers to once pending writes have ended. */
  async close(): Promise<void> {
    this.discardUndo();
    if (!this.status.getState().failure) await this.saveAfterTasks();
    await deleteUnreferencedFiles(this.context, Array.from(this.trackedPaths));
  }

  private discardUndo(): void {
    if (this.undo) dismissToast(this.undo.toast);
    this.undo = null;
  }

  private async releaseFiles(): Promise<void> {
    const usedPaths = [this.getForm().content, ...(this.undo ? [this.undo.content] : [])].flatMap(
      listAttachmentPaths
    );
    const releasedPaths = Array.from(this.trackedPaths).filter((path) => !usedPaths.includes(path));
    releasedPaths.forEach((path) => this.trackedPaths.delete(path));
    await deleteUnreferencedFiles(this.context, releasedPaths);
  }
}
