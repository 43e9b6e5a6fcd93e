export { MapScreen as default } from '@/components/map/views/MapScreen';
