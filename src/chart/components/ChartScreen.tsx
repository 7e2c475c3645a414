import type { ReactElement } from 'react';
import { TabScreen } from '@/ui/TabScreen';

export function ChartScreen(): ReactElement {
  return <TabScreen title="Chart">{null}</TabScreen>;
}
