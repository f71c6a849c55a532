export { useRepeatItem } from './use-repeat-item';
