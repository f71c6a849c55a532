export { laterScreen } from './later-screen';
export { loadLater } from './load-later';
export { usePrepareWhenIdle } from './use-prepare-when-idle';
