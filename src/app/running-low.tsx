export { RunningLowScreen as default } from '@/features/orders/running-low-screen';
