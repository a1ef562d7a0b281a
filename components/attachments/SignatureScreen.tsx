import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices, useViews } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { IconBadge } from '@/components/ui/IconBadge';
import { Screen } from '@/components/ui/Screen';
import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { DOCUMENT_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/layout';
import { formatInstant } from '@/lib/domain/dates';
import type { SignaturePadHandle } from '@/lib/ports/views';

// Less than a phone's width, so that a signature has the proportions of its box in the PDF.
const PAD_HEIGHT = 250;

type SignatureScreenProps = {
  title: string;
  /** Receives the signature as a data URL, or null if the pad is empty. */
  onSubmit: (dataUrl: string | null) => Promise<void>;
  onClose: () => void;
};

export function SignatureScreen({ title, onSubmit, onClose }: SignatureScreenProps): ReactElement {
  const { SignaturePad } = useViews();
  const { getCurrentTime, locale } = useServices();
  const colors = useColors();
  const contentPadding = useContentPadding();
  const padRef = useRef<SignaturePadHandle>(null);
  const [hasStrokes, setHasStrokes] = useState(false);
  const submit = useAction('saveSignature', onSubmit);

  function clearPad(): void {
    padRef.current?.clear();
    setHasStrokes(false);
  }

  return (
    <Screen
      header={<Header title={title} onClose={onClose} />}
      footer={
        <ActionBar>
          <Button
            variant="neutral"
            icon="refresh"
            label="Clear"
            isFlexible
            isDisabled={!hasStrokes}
            onPress={clearPad}
          />
          <Button
            icon="checkmark"
            label="Done"
            isFlexible
            isBusy={submit.isRunning}
            onPress={() => padRef.current?.submit()}
          />
        </ActionBar>
      }
    >
      <View style={[styles.content, contentPadding]}>
        <IconBadge icon="pencil" size={SIZE.largeButton} />
        <CenteredMessage title="Sign here" message="Use your finger, above the line." />
        <View style={[styles.pad, { borderColor: colors.outline }]}>
          <SignaturePad
            ref={padRef}
            penColor={DOCUMENT_COLORS.foreground}
            onStrokeStart={() => setHasStrokes(true)}
            onSubmit={submit.run}
          />
          <View style={styles.baseline}>
            <Text variant="caption" align="right" style={styles.date}>
              {formatInstant(getCurrentTime().toISOString(), 'date', locale)}
            </Text>
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  pad: {
    alignSelf: 'stretch',
    flexShrink: 1,
    height: PAD_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.card,
    backgroundColor: DOCUMENT_COLORS.background,
  },
  baseline: {
    position: 'absolute',
    top: '74%',
    left: SPACING.xl,
    right: SPACING.xl,
    paddingTop: SPACING.xs,
    borderTopWidth: 2,
    borderColor: DOCUMENT_COLORS.rule,
    pointerEvents: 'none',
  },
  date: { color: LIGHT_COLORS.mutedText },
});
