import { Tabs } from 'expo-router/js-tabs';
import { useWide } from '@/ui/layout';
import { TabBar, TABS } from '@/ui/tab-bar';
import { useResumeCompanyForm } from '@/widgets/use-resume-company-form';

export function TabsLayout() {
  useResumeCompanyForm('/company');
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
}
