import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanId, StorePlan } from '@/services/billing';
import { useSubscription } from '@/subscription/hooks/useSubscription';
import { PLAN_DETAILS } from '@/subscription/plans';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { RADII } from '@/ui/metrics';
import { Skeleton } from '@/ui/Skeleton';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanPickerProps {
  plansQuery: UseQueryResult<StorePlan[]>;
  selectedPlanId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plansQuery, selectedPlanId, onSelect }: PlanPickerProps): ReactElement {
  const { plan: currentPlan, isSubscribed } = useSubscription();

  if (plansQuery.isPending) {
    return (
      <View accessible role="progressbar" aria-label="Loading plans" style={styles.list}>
        {Object.keys(PLAN_DETAILS).map((id) => (
          <Skeleton key={id} height={PLAN_OPTION_HEIGHT} radius={RADII.card} />
        ))}
      </View>
    );
  }
  if (!plansQuery.data) {
    return (
      <Card style={styles.notice}>
        <EmptyState
          icon="offline"
          color="warning"
          title="Can’t reach the store"
          message={`Plans and prices aren’t available right now.${isSubscribed ? ' Your plan is still active.' : ''}`}
          action={{ label: 'Retry', onPress: () => void plansQuery.refetch() }}
        />
      </Card>
    );
  }
  if (plansQuery.data.length === 0) {
    return (
      <Card style={styles.notice}>
        <EmptyState
          icon="clock"
          title="Plans are not on sale yet"
          message={
            isSubscribed
              ? 'The plan that you have stays active.'
              : 'The chart, spots, tides, wind and ratings are\u00a0always\u00a0free.'
          }
        />
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plansQuery.data.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedPlanId}
          isCurrent={plan.id === currentPlan}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  notice: { padding: 0 },
});
