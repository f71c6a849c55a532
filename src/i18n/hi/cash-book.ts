import type { Words } from '../catalogue';

export const cashBook: Words['cashBook'] = {
  title: 'रोकड़ बही',
};
