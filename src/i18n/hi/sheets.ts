export const sheets = { importProducts: 'सामान इम्पोर्ट करें' };
