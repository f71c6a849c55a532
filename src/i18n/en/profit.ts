export const profit = {
  title: 'Profit',
};
