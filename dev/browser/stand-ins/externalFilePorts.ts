export { externalFilePorts } from '@/lib/adapters/externalFilePorts';
