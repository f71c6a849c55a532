export const item = {
  name: 'Name',
  price: 'Price',
  unit: 'Unit',
  category: 'Category',
  categoryExample: 'e.g. Drinks',
  categories: 'Categories',
  allCategories: 'All',
  gstRate: 'GST rate',
  hsn: 'HSN/SAC code',
  taxFields: 'GST rate and HSN',
  priceMode: 'GST on this price',
  followsBill: 'Same as the bill',
  mrp: 'MRP, includes GST',
  gstExtra: 'GST extra',
  gst: 'GST {{rate}}',
  gstIncluded: 'incl. GST {{rate}}',
  gstNotChosen: 'GST not chosen',
  per: 'per {{unit}}',
  hsnOf: 'HSN/SAC code of {{name}}',
};

export const namesake = {
  title: 'You already have {{name}}, at {{price}}',
  use: 'Add that one to the bill, at {{price}}',
  giveCode: 'Give it this barcode, and add it at {{price}}',
  once: 'Only on this bill, at {{price}}',
  second: 'Save another product with this name',
};

export const products = {
  add: 'Add product',
  new: 'New product',
  edit: 'Edit product',
  empty: 'Add products once and reuse them',
  search: 'Search products',
  inUse: 'In use',
  archived: 'Archived',
  archive: 'Delete product',
  ownDiscount: 'Discount % on every bill',
  wasArchived: '{{name}} moved to Archived',
  restore: 'Bring back',
};
