import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useViews } from '@/components/app/contexts';
import { useAction } from '@/components/app/useAction';
import { Button } from '@/components/ui/Button';
import { ActionBar } from '@/components/ui/FloatingBar';
import { Header } from '@/components/ui/Header';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { useContentPadding } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { DOCUMENT_COLORS } from '@/constants/colors';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/layout';
import type { SignaturePadHandle } from '@/lib/ports/views';

type SignatureScreenProps = {
  title: string;
  /** Receives the signature as a data URL, or null if the pad is empty. */
  onSubmit: (dataUrl: string | null) => Promise<void>;
  onClose: () => void;
};

export function SignatureScreen({ title, onSubmit, onClose }: SignatureScreenProps): ReactElement {
  const { SignaturePad } = useViews();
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
            style={layoutStyles.fill}
            isDisabled={!hasStrokes}
            onPress={clearPad}
          />
          <Button
            icon="checkmark"
            label="Done"
            style={layoutStyles.fill}
            isBusy={submit.isRunning}
            onPress={() => padRef.current?.submit()}
          />
        </ActionBar>
      }
    >
      <View style={[styles.content, contentPadding]}>
        <Text color="mutedText" align="center">
          Sign above the line with your finger.
        </Text>
        <View style={[styles.pad, { borderColor: colors.outline }]}>
          <SignaturePad
            ref={padRef}
            penColor={DOCUMENT_COLORS.foreground}
            onStrokeStart={() => setHasStrokes(true)}
            onSubmit={submit.run}
          />
          <View style={styles.baseline} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md },
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.card,
    backgroundColor: DOCUMENT_COLORS.background,
  },
  baseline: {
    position: 'absolute',
    top: '62%',
    left: SPACING.xl,
    right: SPACING.xl,
    height: 2,
    backgroundColor: DOCUMENT_COLORS.rule,
    pointerEvents: 'none',
  },
});
