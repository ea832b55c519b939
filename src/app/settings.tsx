export { SettingsScreen as default } from '@/components/feature/settings/SettingsScreen';
