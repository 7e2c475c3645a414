import type { ReactElement } from 'react';
import type { PurchaseNotice } from '@/subscription/hooks/usePurchase';
import { Banner } from '@/ui/Banner';

export function PurchaseNoticeBanner({ message, isError }: PurchaseNotice): ReactElement {
  return (
    <Banner message={message} icon={isError ? 'warning' : 'info'} color={isError ? 'warning' : 'label'} />
  );
}
