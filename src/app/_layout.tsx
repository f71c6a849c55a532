export { RootLayout as default } from '@/features/shell/root-layout';
export {
  AppCrash as ErrorBoundary,
  routerSettings as unstable_settings,
} from '@/features/shell/crash-screen';
