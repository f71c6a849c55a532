import type { Words } from '../catalogue';

export const stock: Words['stock'] = {
  title: 'स्टॉक',
  keep: 'स्टॉक रखें',
  keepHint: 'जानें कितना माल बचा है, खरीद लिखें, और देखें सप्लायर को कितना देना है।',
  keepHintOn: 'स्टॉक और खरीद “सामान” में हैं। बंद करने पर वे छिप जाते हैं, कुछ मिटता नहीं।',
  newPurchase: 'नई खरीद',
  runningLow: 'कम बचा माल',
  toPay: 'देना है',
  purchases: 'खरीद',
  purchasesHint: 'सप्लायरों से खरीदा सारा माल',
  left: '{{quantity}} बाकी',
  noneLeft: 'खत्म',
  have: 'स्टॉक {{quantity}}',
  noCost: 'लागत नहीं',
  shelf: {
    title: 'शेल्फ़ का माल गिनें',
    menuHint: 'जितना असल में है, स्कैन करें या लिखें',
  },
};
