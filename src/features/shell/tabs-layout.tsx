import { Tabs } from 'expo-router/js-tabs';
import { memo } from 'react';
import { useAskLastNumberAfterRestore } from '@/features/backup';
import { useResumeBusinessForm } from '@/features/business';
import { TabBar, TABS } from '@/ui/controls/tab-bar';
import { useWide } from '@/ui/layout';

export function TabsLayout() {
  useResumeBusinessForm('/business');
  useAskLastNumberAfterRestore();
  return <Navigator />;
}

// The hooks above render at each change of address, which the tabs need not.
const Navigator = memo(function Navigator() {
  const wide = useWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
});
