import { selectIsOffline } from '@/store/connectionSlice';
import { useAppSelector } from '@/store/hooks';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
