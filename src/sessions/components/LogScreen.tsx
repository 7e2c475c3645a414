import type { ReactElement } from 'react';
import { TabScreen } from '@/ui/TabScreen';

export function LogScreen(): ReactElement {
  return <TabScreen title="Log">{null}</TabScreen>;
}
