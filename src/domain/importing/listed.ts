// A product or a customer as a file lists it. Null means that the file does not say.

export interface ListedStock {
  /** It can be below zero. */
  inStock: number | null;
  /** The file shows that this product's stock is kept, so a zero means that none is left. */
  isKept: boolean;
  warnAt: number | null;
  costPaise: number | null;
  costInclusive: boolean | null;
  packUnit: string | null;
  packMilli: number | null;
}

/** What the app's own export notes in each row: the product, and its figures at that moment. */
export interface Exported {
  id: string;
  inStock: number | null;
  costPaise: number | null;
}

export interface ListedProduct extends ListedStock {
  /** The row's number, as a spreadsheet shows it. */
  row: number;
  name: string;
  pricePaise: number;
  mrpPaise: number | null;
  discountBp: number | null;
  gstBp: number | null;
  hsn: string | null;
  inclusive: boolean | null;
  unit: string | null;
  barcode: string | null;
  category: string | null;
  archived: boolean;
  exported: Exported | null;
}

export interface ListedCustomer {
  row: number;
  name: string;
  phone: string | null;
  gstin: string | null;
  address: string | null;
  opening: number | null;
}
