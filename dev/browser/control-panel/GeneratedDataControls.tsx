import { useActionState, type ReactElement } from 'react';

import { startServices } from '@/lib/services/startup';

import { generateTemplate } from '../../generatedData';
import { storeGeneratedForms } from '../../storeGeneratedForms';
import { createBrowserDevice } from '../browserDevice';

async function addGeneratedForms(_state: null, formData: FormData): Promise<null> {
  const context = await startServices(await createBrowserDevice());
  const fieldCount = Number(formData.get('fieldCount'));
  // One section is the most demanding layout for Form fill.
  const template = generateTemplate(context, fieldCount, fieldCount);
  await storeGeneratedForms(context, template, Number(formData.get('formCount')));
  window.location.assign('/');
  return null;
}

export function GeneratedDataControls(): ReactElement {
  const [, submit, isPending] = useActionState(addGeneratedForms, null);
  return (
    <form action={submit}>
      <fieldset disabled={isPending}>
        <legend>Generated data</legend>
        <label>
          Form count
          <input name="formCount" type="number" min={0} max={10000} defaultValue={100} required />
        </label>
        <label>
          Field count
          <input name="fieldCount" type="number" min={1} max={2000} defaultValue={20} required />
        </label>
        <button>{isPending ? 'Generating…' : 'Generate'}</button>
      </fieldset>
    </form>
  );
}
