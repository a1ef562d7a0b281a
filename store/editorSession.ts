import { FormApi, type AnyFormApi } from '@tanstack/react-form';

import { findFirstIssue, normalizeTemplate } from '@/lib/domain/editor/templateDraft';
import type { Template } from '@/lib/domain/template/template';
import type { TemplateIssue } from '@/lib/domain/template/templateIssues';
import type { ServiceContext } from '@/lib/services/context';
import { deleteUnreferencedFiles } from '@/lib/services/storedFiles';
import { pickLogo, saveTemplate } from '@/lib/services/templates';

import { dismissToast, showToast, type Toast } from './toastStore';

type EditorValues = { template: Template; savedTemplate: Template };

function validateTemplate({ value }: { value: EditorValues }): TemplateIssue | undefined {
  return findFirstIssue(value.template);
}

/**
 * One template that is open in the editor. Only `save` writes it to the database.
 *
 * The template is a single TanStack value that is validated whole on submit only, so the cost of a
 * keystroke does not depend on the number of fields.
 */
export class EditorSession {
  readonly formApi: AnyFormApi;

  private readonly context: ServiceContext;
  private readonly pickedLogoPaths: string[] = [];
  private undoToast: Toast | null = null;

  constructor(context: ServiceContext, template: Template) {
    this.context = context;
    this.formApi = new FormApi({
      defaultValues: { template, savedTemplate: template },
      canSubmitWhenInvalid: true,
      validators: { onSubmit: validateTemplate },
    });
  }

  getTemplate(): Template {
    return this.formApi.state.values.template;
  }

  hasUnsavedChanges(): boolean {
    return this.getTemplate() !== this.formApi.state.values.savedTemplate;
  }

  setTemplate(template: Template): void {
    this.discardUndo();
    this.setValue('template', template);
  }

  /** Like `setTemplate`, and offers Undo in a toast until the next change. */
  setTemplateWithUndo(template: Template, message: string): void {
    const previousTemplate = this.getTemplate();
    this.setTemplate(template);
    this.undoToast = {
      message,
      action: { label: 'Undo', onPress: () => this.setTemplate(previousTemplate) },
    };
    showToast(this.undoToast);
  }

  updateSettings(changes: Partial<Omit<Template, 'sections'>>): void {
    this.setTemplate({ ...this.getTemplate(), ...changes });
  }

  updateHeader(changes: Partial<Template['header']>): void {
    this.updateSettings({ header: { ...this.getTemplate().header, ...changes } });
  }

  async chooseLogo(): Promise<void> {
    const logoPath = await pickLogo(this.context);
    if (logoPath === null) return;
    this.pickedLogoPaths.push(logoPath);
    this.updateHeader({ logoPath });
  }

  /** Stores the next version of the template, or resolves with the issue that prevents it. */
  async save(): Promise<TemplateIssue | null> {
    await this.formApi.handleSubmit();
    if (!this.formApi.state.isValid) return this.formApi.state.errorMap.onSubmit;
    const template = this.getTemplate();
    await saveTemplate(this.context, normalizeTemplate(template));
    this.setValue('savedTemplate', template);
    return null;
  }

  /** Ends Undo, and deletes the logos that were picked and not saved. */
  async close(): Promise<void> {
    this.discardUndo();
    await deleteUnreferencedFiles(this.context, this.pickedLogoPaths);
  }

  private setValue(name: keyof EditorValues, template: Template): void {
    this.formApi.setFieldValue(name, template, { dontUpdateMeta: true, dontValidate: true });
  }

  private discardUndo(): void {
    if (this.undoToast) dismissToast(this.undoToast);
    this.undoToast = null;
  }
}
