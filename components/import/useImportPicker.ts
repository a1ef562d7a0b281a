import { useServices } from '@/components/app/contexts';
import { useAction, type Action } from '@/components/app/useAction';
import { addIncomingFile } from '@/store/incomingFileStore';

/** "Import from file": opens the document picker, and then the Import screen. */
export function useImportPicker(): Action {
  const { documentPicker } = useServices();
  return useAction('pickImportFile', async () => {
    const uri = await documentPicker.pickFile();
    if (uri !== null) addIncomingFile(uri);
  });
}
