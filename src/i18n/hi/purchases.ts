import type { Words } from '../catalogue';

export const purchases: Words['purchases'] = {
  title: 'खरीद',
};
