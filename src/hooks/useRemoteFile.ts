import { useEffect, useState } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useDevice } from '../contexts/DeviceContext';
import type { RemoteFile } from '../services/fileCache';

interface RemoteFileState {
  /** A local URI, valid while the component is mounted. */
  data: string | undefined;
  error: Error | null;
}

const LOADING: RemoteFileState = { data: undefined, error: null };

/** Downloads a file with the bearer header. A driver's device keeps a copy; a staff device keeps none. */
export function useRemoteFile({
  resource,
  id,
}: RemoteFile): RemoteFileState & { refetch(): Promise<void> } {
  const { fileCache, user } = useAccount();
  const { files } = useDevice();
  const [state, setState] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isMounted = true;
    const download = fileCache.openRemoteFile({ resource, id }, user.role === 'driver').then(
      (uri): RemoteFileState => ({ data: uri, error: null }),
      (error: Error): RemoteFileState => ({ data: undefined, error }),
    );
    void download.then((result) => isMounted && setState(result));
    return () => {
      isMounted = false;
      setState(LOADING);
      void download.then(({ data }) => data && files.releaseUri(data));
    };
  }, [fileCache, files, resource, id, user.role, attemptCount]);

  return { ...state, refetch: async () => setAttemptCount(attemptCount + 1) };
}
