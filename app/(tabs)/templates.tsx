export { TemplateListScreen as default } from '@/components/template-list/TemplateListScreen';
