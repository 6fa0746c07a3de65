export { useOfflineState as useOffline } from '@/services/network';
