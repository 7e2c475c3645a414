import { clamp } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlanId } from '@/services/billing';
import { usePlans } from '@/subscription/hooks/usePlans';
import { usePurchase } from '@/subscription/hooks/usePurchase';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { Button } from '@/ui/Button';
import { leaveScreen } from '@/ui/leave-screen';
import { PAGE_MARGIN } from '@/ui/metrics';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { usePageStyle } from '@/ui/usePageStyle';
import { WakeIllustration } from '@/ui/WakeIllustration';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { LegalLinks } from './LegalLinks';
import { PlanBenefits } from './PlanBenefits';
import { PlanPicker } from './PlanPicker';
import { PurchaseNoticeBanner } from './PurchaseNoticeBanner';

/** The picture takes the height that the offer leaves, within these limits. */
const ILLUSTRATION_HEIGHTS = { min: 72, max: 260 };
const OFFER_HEIGHT = 655;

const RENEWAL_TERMS =
  'Charged to your store account, and renews each month unless you cancel in the store at least 24 hours before it renews. Alerts work only where ships are tracked.';

function closePaywall(): void {
  leaveScreen('/');
}

export function PaywallScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const pageStyle = usePageStyle();
  const spareHeight = useWindowDimensions().height - insets.top - insets.bottom - OFFER_HEIGHT;
  const { plan: currentPlan, isSubscribed } = useSubscription();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>(
    currentPlan === 'none' ? 'basic' : currentPlan,
  );
  const plansQuery = usePlans();
  const { submitRequest, pendingRequest, hasWaitingReceipt, notice } = usePurchase(closePaywall);
  const isOnSale = plansQuery.data?.length !== 0;
  const hasOffer = isOnSale && !plansQuery.isLoadingError;
  useEffect(() => recordUsageEvent('paywall_opened'), []);

  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[pageStyle, styles.page]}>
        <View style={styles.illustration}>
          <WakeIllustration height={clamp(spareHeight, ILLUSTRATION_HEIGHTS.min, ILLUSTRATION_HEIGHTS.max)} />
        </View>
        <Text role="heading" variant="title">
          Know when to go
        </Text>
        <PlanBenefits />
        <View style={styles.plans}>
          <PlanPicker plansQuery={plansQuery} selectedPlanId={selectedPlanId} onSelect={setSelectedPlanId} />
        </View>
        {hasOffer && (
          <Text color="labelSecondary" align="center">
            Every plan has the same features. No&nbsp;free&nbsp;trial.
          </Text>
        )}
        {notice && <PurchaseNoticeBanner {...notice} />}
        <View>
          {hasOffer && (
            <Button
              label={isSubscribed ? 'Change plan' : 'Subscribe'}
              isLoading={pendingRequest !== null && pendingRequest !== 'restore'}
              disabled={
                !plansQuery.data ||
                pendingRequest !== null ||
                hasWaitingReceipt ||
                selectedPlanId === currentPlan
              }
              onPress={() => submitRequest(selectedPlanId)}
            />
          )}
          {isOnSale && (
            <Button
              variant="plain"
              label="Restore"
              isLoading={pendingRequest === 'restore'}
              disabled={pendingRequest !== null}
              onPress={() => submitRequest('restore')}
            />
          )}
        </View>
        {hasOffer && (
          <Text variant="footnote" color="labelSecondary" align="center" style={styles.terms}>
            {RENEWAL_TERMS}
          </Text>
        )}
        <LegalLinks />
      </ScrollView>
      <View style={[styles.close, { top: insets.top + 8, left: insets.left + PAGE_MARGIN }]}>
        <RoundButton variant="floating" icon="close" label="Close" onPress={closePaywall} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { paddingTop: 0 },
  illustration: { marginHorizontal: -PAGE_MARGIN, marginBottom: -8 },
  plans: { marginTop: 4 },
  terms: { marginTop: -8 },
  close: { position: 'absolute' },
});
