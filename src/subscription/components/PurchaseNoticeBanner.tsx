import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { PurchaseNotice } from '@/subscription/hooks/usePurchase';
import { Banner } from '@/ui/Banner';

export function PurchaseNoticeBanner({ message, isError }: PurchaseNotice): ReactElement {
  return (
    <Animated.View entering={FadeIn}>
      <Banner message={message} icon={isError ? 'warning' : 'info'} color={isError ? 'warning' : 'label'} />
    </Animated.View>
  );
}
