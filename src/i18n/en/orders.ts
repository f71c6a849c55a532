export const orders = {
  title: 'Running low',
};
