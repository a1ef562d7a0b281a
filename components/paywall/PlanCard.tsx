import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Banner, ErrorBanner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/components/ui/theme';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import type { SubscriptionOffer } from '@/lib/domain/billing/subscription';
import { ERROR_MESSAGES } from '@/lib/domain/errorMessages';

import type { OfferQuery } from './useOffer';

function OfferCard({ priceText, trialDayCount }: SubscriptionOffer): ReactElement {
  const colors = useColors();
  return (
    <Card style={[styles.card, { borderColor: colors.accent }]}>
      <View style={[layoutStyles.wrap, styles.priceRow]}>
        <View style={layoutStyles.shrink}>
          <Text variant="caption" color="mutedText">
            Monthly plan
          </Text>
          <Text variant="screenTitle">
            {priceText}{' '}
            <Text color="mutedText" style={styles.period}>
              a month
            </Text>
          </Text>
        </View>
        {trialDayCount !== null && (
          <StatusChip
            tone="success"
            icon="gift-outline"
            label={`${trialDayCount}-day free trial`}
          />
        )}
      </View>
      <Text variant="caption" color="mutedText">
        {trialDayCount === null ? 'Renews' : 'After the trial, it renews'} automatically at{' '}
        {priceText} a month. Cancel any time in your store account.
      </Text>
    </Card>
  );
}

/** The monthly plan, or the reason why the store has not supplied it. */
export function PlanCard({ query }: { query: OfferQuery }): ReactElement {
  const retry = { label: 'Try again', onPress: query.reload };
  if (query.status === 'ready') return <OfferCard {...query.offer} />;
  if (query.status === 'loading') {
    return (
      <Card style={[styles.card, layoutStyles.center]}>
        <ActivityIndicator aria-label="Loading" />
        <Text color="mutedText">Getting the price from the store…</Text>
      </Card>
    );
  }
  if (query.status === 'error') {
    const { title, advice } = ERROR_MESSAGES.storeFailed;
    return <ErrorBanner title={title} message={advice} action={retry} />;
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title="You're offline"
      message="Connect to subscribe or restore. Your work is saved on this phone."
      action={retry}
    />
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the buttons in place when the price replaces the spinner.
  card: { gap: SPACING.sm, minHeight: 128 },
  period: { lineHeight: TEXT_STYLES.screenTitle.lineHeight },
  priceRow: { justifyContent: 'space-between' },
});
