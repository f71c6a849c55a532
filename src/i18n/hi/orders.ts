import type { Words } from '../catalogue';

export const orders: Words['orders'] = {
  title: 'कम बचा है',
};
