import type { Words } from '../catalogue';

export const changes: Words['changes'] = {
  acts: {
    saved: 'बनाया',
    edited: 'बदला',
    cancelled: 'रद्द किया',
    payment: 'भुगतान',
    refund: 'पैसे लौटाए',
    settlement: 'माफ़ किया',
    expense: 'खर्च',
    cash: 'रोकड़ बही',
    stock: 'स्टॉक',
    entryCorrected: 'भुगतान सुधारा',
    lastNumber: 'आखिरी बिल नंबर',
    repaired: 'डेटा की मरम्मत',
    businessDeleted: 'दुकान मिटाई',
    repeat: 'महीने का बिल',
    draft: 'ड्राफ़्ट',
    business: 'दुकान की जानकारी',
    bill: 'बिल में बदलाव',
    customer: 'ग्राहक',
    product: 'सामान',
    other: 'कोई और बदलाव',
  },
  more: 'और {{more}} बदलाव',
};
