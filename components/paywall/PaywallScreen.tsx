import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { goBack } from '@/components/app/navigation';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Illustration } from '@/components/ui/Illustration';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, SPACING } from '@/constants/layout';

import { PlanCard } from './PlanCard';
import { StoreResultBanner } from './StoreResultBanner';
import { useOffer } from './useOffer';
import { usePaywallActions } from './usePaywallActions';

// In a shorter window the illustration would push Subscribe out of the viewport.
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 760;

function LegalLink({ label, path }: { label: string; path: string }): ReactElement {
  return (
    <Touchable role="link" style={styles.link} onPress={() => router.navigate(path)}>
      <Text variant="caption" color="mutedText" style={styles.linkText}>
        {label}
      </Text>
    </Touchable>
  );
}

export function PaywallScreen(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const offerQuery = useOffer();
  const { state, runOperation } = usePaywallActions();
  const runningOperation = state.status === 'running' ? state.operation : null;

  return (
    <Screen header={<Header title="Sharing" onClose={goBack} />}>
      <ScreenScrollView>
        <View style={layoutStyles.center}>
          {height / fontScale >= ILLUSTRATION_MIN_WINDOW_HEIGHT && <Illustration size={128} />}
          <Text role="heading" variant="screenTitle" align="center" style={styles.headline}>
            Send your work to anyone
          </Text>
          <Text color="mutedText" align="center">
            Creating and filling stay free.
          </Text>
        </View>
        <RowCard>
          <ListRow
            icon="document-text-outline"
            title="Unlimited PDFs"
            subtitle="By email, chat or any app"
          />
          <ListRow
            icon="albums-outline"
            title="Unlimited forms and templates"
            subtitle="Colleagues open them in Fieldquill"
          />
        </RowCard>
        <PlanCard query={offerQuery} />
        <StoreResultBanner state={state} runOperation={runOperation} />
        <Button
          isLarge
          label="Subscribe"
          isDisabled={offerQuery.status !== 'ready'}
          isBusy={runningOperation !== null && runningOperation !== 'restorePurchases'}
          onPress={() => runOperation('purchaseSubscription')}
        />
        <View>
          <Button
            variant="text"
            label="Restore purchases"
            isBusy={runningOperation === 'restorePurchases'}
            onPress={() => runOperation('restorePurchases')}
          />
          <View style={[layoutStyles.wrap, layoutStyles.center]}>
            <LegalLink label="Terms of use" path="/terms" />
            <LegalLink label="Privacy policy" path="/privacy" />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { marginTop: SPACING.sm },
  link: {
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  linkText: { textDecorationLine: 'underline' },
});
