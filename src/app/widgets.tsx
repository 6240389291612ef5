export { WidgetSettingsScreen as default } from '@/features/widgets/components/WidgetSettingsScreen';
