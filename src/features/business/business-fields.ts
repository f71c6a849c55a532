import type { BusinessForm, BusinessInput } from '@/domain/business/business-form';
import type { Form } from '@/ui/forms/form';

export interface BusinessFields {
  form: Form<BusinessForm, BusinessInput>;
}
