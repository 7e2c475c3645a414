import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAccount } from '@/account/hooks/useAccount';
import { EmptyState } from '@/ui/EmptyState';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TabScreen } from '@/ui/TabScreen';
import { usePageStyle } from '@/ui/usePageStyle';
import { OwnSessionList } from './OwnSessionList';
import { PublicSessionList } from './PublicSessionList';

const LISTS = [
  { value: 'own', label: 'Mine' },
  { value: 'public', label: 'Public' },
] as const;

export function LogScreen(): ReactElement {
  const account = useAccount();
  const pageStyle = usePageStyle();
  const [list, setList] = useState<'own' | 'public'>('own');
  return (
    <TabScreen title="Log" hasOwnList>
      <View style={[pageStyle, styles.picker]}>
        <SegmentedControl label="Sessions" options={LISTS} value={list} onChange={setList} />
      </View>
      {list === 'public' && <PublicSessionList onShowOwn={() => setList('own')} />}
      {list === 'own' && account && <OwnSessionList userId={account.id} />}
      {list === 'own' && !account && (
        <ScrollView contentContainerStyle={pageStyle}>
          <EmptyState
            icon="log"
            title="Keep a log of your rides"
            message="Sign in to record sessions from the boat and get your rides verified."
            action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
          />
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 0, paddingBottom: 4 },
});
