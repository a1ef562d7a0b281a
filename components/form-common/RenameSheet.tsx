import { useState, type ReactElement } from 'react';

import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/lib/domain/limits';

type RenameProps = {
  title: string;
  onRename: (title: string) => Promise<unknown>;
  onClose: () => void;
};

function TitleEditor({ title, onRename, onClose }: RenameProps): ReactElement {
  const [text, setText] = useState(title);
  const save = useAction('renameForm', async () => {
    await onRename(text);
    onClose();
  });
  return (
    <>
      <TextField
        label="Form title"
        helpText="Leave it empty to use the automatic title."
        autoFocus
        selectTextOnFocus
        value={text}
        maxLength={LIMITS.formTitleLength}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={() => save.run()}
      />
      <Button label="Save" isBusy={save.isRunning} onPress={save.run} />
    </>
  );
}

export function RenameSheet({
  isVisible,
  ...props
}: RenameProps & { isVisible: boolean }): ReactElement {
  return (
    <Sheet isVisible={isVisible} title="Rename form" onClose={props.onClose}>
      <TitleEditor {...props} />
    </Sheet>
  );
}
