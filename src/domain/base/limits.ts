export const MAX_LINES = 500;
export const MAX_TABLES = 60;
/** 10 lakh, in thousandths. */
export const MAX_QTY_MILLI = 1_000_000_000;
/** ₹100 crore, in paise. */
export const MAX_PAISE = 100_000_000_000;

export const MAX_LENGTH = {
  businessName: 80,
  customerName: 80,
  itemName: 100,
  unit: 12,
  category: 40,
  address: 300,
  footer: 300,
  notes: 1000,
  terms: 1000,
  lineNote: 200,
  poNumber: 40,
  supplierNumber: 40,
  bankName: 80,
  /** The limit in rule 46(b) of the CGST Rules. */
  billNumber: 16,
} as const;
