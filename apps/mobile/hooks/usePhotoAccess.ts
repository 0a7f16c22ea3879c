import { useQuery } from '@tanstack/react-query';

import { outlets } from '../lib/platform/outlets';
import { useOnForeground } from './useOnForeground';

/** Null where there is no photo library. It is read again on return from the system's settings. */
export function usePhotoAccess(): { denied: boolean; request: () => Promise<boolean> } | null {
  const { photoLibrary } = outlets;
  const { data: denied = false, refetch } = useQuery({
    queryKey: ['photosDenied'],
    queryFn: () => photoLibrary?.isDenied() ?? false,
    gcTime: 0,
  });
  useOnForeground(refetch);
  return (
    photoLibrary && {
      denied,
      request: () => photoLibrary.requestAccess().finally(() => void refetch()),
    }
  );
}
