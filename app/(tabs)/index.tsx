export { FormListScreen as default } from '@/components/form-list/FormListScreen';
