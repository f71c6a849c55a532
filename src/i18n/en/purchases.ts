export const purchases = {
  title: 'Purchases',
};
