import type { AIUnavailableReason } from '@/services/language-model';
import { selectAIAvailability } from '@/store/ai/ai-slice';
import { useAppSelector } from '@/store/hooks';

export type AIStatus = 'checking' | 'available' | AIUnavailableReason;

export function useAIStatus(): AIStatus {
  const availability = useAppSelector(selectAIAvailability);
  if (!availability) return 'checking';
  return availability.isAvailable ? 'available' : availability.reason;
}
