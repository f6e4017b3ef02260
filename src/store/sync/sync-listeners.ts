import type { StartListening } from '@/store/store-types';

export function startSyncListeners(_startListening: StartListening): void {}
