export const sheets = { importProducts: 'Import products' };
