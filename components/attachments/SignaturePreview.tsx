import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app/contexts';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Text } from '@/components/ui/Text';
import { DOCUMENT_COLORS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { formatInstant } from '@/lib/domain/dates';
import type { Attachment } from '@/lib/domain/form/form';
import { CHANGED_AFTER_SIGNING_TEXT } from '@/lib/domain/form/signatures';

import { StoredImageView } from './StoredImageView';

export function SignaturePreview({
  label,
  signature,
}: {
  label: string;
  signature: Attachment;
}): ReactElement {
  const { locale } = useServices();
  return (
    <View style={styles.container}>
      <StoredImageView
        filePath={signature.filePath}
        label={label}
        fit="contain"
        style={styles.image}
      />
      <Text variant="caption" color="mutedText">
        Signed {formatInstant(signature.createdAt, 'datetime', locale)}
      </Text>
      {signature.isChangedAfterSigning && (
        <InlineMessage tone="warning" icon="warning" message={CHANGED_AFTER_SIGNING_TEXT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  image: {
    height: 104,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: DOCUMENT_COLORS.rule,
    backgroundColor: DOCUMENT_COLORS.background,
  },
});
