export { laterScreen } from './later-screen';
export { usePrepareWhenIdle } from './use-prepare-when-idle';
