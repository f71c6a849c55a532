export { RootLayout as default } from '@/screens/root/root-layout';
export { AppCrash as ErrorBoundary, routerSettings as unstable_settings } from '@/screens/root/crash-screen';
