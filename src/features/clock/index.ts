export { ClockProvider } from './clock-provider';
export { FutureDaysBanner } from './future-days';
