import type { ReactElement } from 'react';
import { TabScreen } from '@/ui/TabScreen';

export function SettingsScreen(): ReactElement {
  return <TabScreen title="Settings">{null}</TabScreen>;
}
