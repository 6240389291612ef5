export { ImportPreviewScreen as default } from '@/features/backup/components/ImportPreviewScreen';
