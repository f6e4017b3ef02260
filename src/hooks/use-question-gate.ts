import { useAppDispatch } from '@/store/hooks';
import { checkQuestionAllowed } from '@/store/quota/quota-thunks';

/** The returned function is true when a question may be asked; otherwise it opens the limit sheet. */
export function useQuestionGate(): () => boolean {
  const dispatch = useAppDispatch();
  return () => dispatch(checkQuestionAllowed());
}
