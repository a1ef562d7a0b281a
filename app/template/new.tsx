export { BlankTemplateScreen as default } from '@/components/template-editor/TemplateEditorScreen';
