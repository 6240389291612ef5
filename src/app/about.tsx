export { AboutScreen as default } from '@/features/settings/components/AboutScreen';
