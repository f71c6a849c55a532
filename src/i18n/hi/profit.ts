import type { Words } from '../catalogue';

export const profit: Words['profit'] = {
  title: 'मुनाफ़ा',
};
