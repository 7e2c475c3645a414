import type { ReactElement } from 'react';
import { TabScreen } from '@/ui/TabScreen';

export function NewSpotScreen(): ReactElement {
  return <TabScreen title="New pin">{null}</TabScreen>;
}
