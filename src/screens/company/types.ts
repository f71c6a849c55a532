import type { CompanyForm, CompanyInput } from '@/domain/company';
import type { Form } from '@/ui/form';

export interface CompanyFields {
  form: Form<CompanyForm, CompanyInput>;
}
