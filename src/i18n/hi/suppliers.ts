import type { Words } from '../catalogue';

export const suppliers: Words['suppliers'] = {
  title: 'सप्लायर',
};
