export { FaultsScreen as default } from '@/components/faults/views/FaultsScreen';
