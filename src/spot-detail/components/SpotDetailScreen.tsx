import type { ReactElement } from 'react';
import { TabScreen } from '@/ui/TabScreen';

export function SpotDetailScreen(): ReactElement {
  return <TabScreen title="Spot">{null}</TabScreen>;
}
