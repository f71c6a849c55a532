export const cashBook = {
  title: 'Cash book',
};
