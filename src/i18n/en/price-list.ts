export const priceList = { open: 'Photograph a price list' };
