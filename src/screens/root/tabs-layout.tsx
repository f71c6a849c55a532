import { Tabs } from 'expo-router/js-tabs';
import { TabBar, TABS } from '@/ui/tab-bar';
import { useResumeCompanyForm } from '@/widgets/use-resume-company-form';

export function TabsLayout() {
  useResumeCompanyForm('/company');
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
