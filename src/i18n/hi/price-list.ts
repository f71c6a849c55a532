export const priceList = { open: 'रेट लिस्ट की फ़ोटो लें' };
