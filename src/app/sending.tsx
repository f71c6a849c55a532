export { SendingScreen as default } from '@/features/regulars/sending-screen';
