import type { ReactElement } from 'react';
import { TabScreen } from '@/ui/TabScreen';

export function ConditionsScreen(): ReactElement {
  return <TabScreen title="Tide \& Wind">{null}</TabScreen>;
}
