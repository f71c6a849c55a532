export { ProductScreen as default } from '@/screens/products/product-screen';
