import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../../contracts/schemas/users';
import type { PlatformAdapters } from '../platform/types';
import type { HttpClient } from '../services/api/httpClient';
import type { SessionStore } from '../stores/sessionStore';

/** The platform's adapters, and the services that exist before anyone signs in. */
interface Device extends PlatformAdapters {
  sessionStore: SessionStore;
  publicHttp: HttpClient;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice requires AppProviders');
  return device;
}

export function useSession(): Session | null {
  return useStore(useDevice().sessionStore, (state) => state.session);
}
