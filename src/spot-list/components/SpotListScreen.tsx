import type { ReactElement } from 'react';
import { TabScreen } from '@/ui/TabScreen';

export function SpotListScreen(): ReactElement {
  return <TabScreen title="Spots">{null}</TabScreen>;
}
