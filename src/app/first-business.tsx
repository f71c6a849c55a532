export { CompanyScreen as default } from '@/screens/company/company-screen';
