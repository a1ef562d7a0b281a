import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { AddTile } from '@/components/attachments/AddTile';
import { SignaturePreview } from '@/components/attachments/SignaturePreview';
import { SignatureScreen } from '@/components/attachments/SignatureScreen';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { addAttachment, removeAttachments } from '@/lib/domain/form/attachments';
import type { EvaluatedField } from '@/lib/domain/form/evaluation';
import { storeImage } from '@/lib/services/images';

import { useIsLocked, useSession } from '../sessionContext';

export function SignatureControl({
  item,
  hasError,
}: {
  item: EvaluatedField;
  hasError: boolean;
}): ReactElement {
  const { field, rowId, attachments } = item;
  const { label } = field;
  const [signature] = attachments;
  const context = useServices();
  const session = useSession();
  const isLocked = useIsLocked();
  const [isPadOpen, setIsPadOpen] = useState(false);
  const openPad = (): void => setIsPadOpen(true);
  const closePad = (): void => setIsPadOpen(false);

  // If the file cannot be written, the pad stays open with its strokes and shows the cause.
  async function saveSignature(dataUrl: string | null): Promise<void> {
    if (dataUrl) {
      const image = await storeImage(context, dataUrl, 'signature');
      await session.setContent(
        addAttachment(context, session.getForm(), {
          ...image,
          fieldId: field.id,
          rowId,
          kind: 'signature',
        })
      );
    }
    closePad();
  }

  function clearSignature(signatureId: string): void {
    session.setContentWithUndo(removeAttachments(session.getForm().content, [signatureId]), {
      message: 'Signature cleared',
    });
  }

  if (isLocked) {
    return signature ? (
      <SignaturePreview label={label} signature={signature} />
    ) : (
      <Text color="mutedText">Not signed</Text>
    );
  }
  return (
    <>
      {signature ? (
        <>
          <SignaturePreview label={label} signature={signature} />
          <View style={layoutStyles.row}>
            <Button
              variant="tonal"
              label="Sign again"
              accessibilityLabel={`${label}: Sign again`}
              isFlexible
              onPress={openPad}
            />
            <IconButton
              isOutlined
              icon="trash-outline"
              label={`Clear ${label}`}
              onPress={() => clearSignature(signature.id)}
            />
          </View>
        </>
      ) : (
        <AddTile
          fieldLabel={label}
          label="Tap to sign"
          icon="pencil"
          hasError={hasError}
          onPress={openPad}
        />
      )}
      {isPadOpen && (
        <Overlay label={label} onClose={closePad}>
          <SignatureScreen title={label} onSubmit={saveSignature} onClose={closePad} />
        </Overlay>
      )}
    </>
  );
}
