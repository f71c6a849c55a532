import type { Words } from '../catalogue';

export const stock: Words['stock'] = {
  title: 'स्टॉक',
};
