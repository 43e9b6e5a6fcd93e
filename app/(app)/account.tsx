export { AccountScreen as default } from '@/components/settings/views/AccountScreen';
