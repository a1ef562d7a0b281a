export { TemplatePickerScreen as default } from '@/components/template-list/TemplatePickerScreen';
