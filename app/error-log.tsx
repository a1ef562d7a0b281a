export { ErrorLogScreen as default } from '@/components/settings/ErrorLogScreen';
