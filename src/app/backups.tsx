export { AutomaticBackupsScreen as default } from '@/features/backup/components/AutomaticBackupsScreen';
