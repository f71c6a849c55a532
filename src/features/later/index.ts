export { laterScreen } from './later-screen';
export { PrepareWhenIdle } from './prepare-when-idle';
