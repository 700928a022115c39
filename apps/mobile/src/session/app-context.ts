import type { User } from '@glomera/shared';
import { createContext } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';
import type { Ports } from '../platform/ports';
import { useProvided } from '../ui/use-provided';
import { createAccountKeeper, type Account } from './account';
import { loadPreferences, type Preferences } from './preferences';
import { Session } from './session';

export interface AppServices {
  ports: Ports;
  session: Session<Account>;
  preferences: StoreApi<Preferences>;
}

export async function startServices(ports: Ports): Promise<AppServices> {
  const session = new Session(ports, createAccountKeeper(ports));
  const [preferences] = await Promise.all([loadPreferences(ports), session.start()]);
  return { ports, session, preferences };
}

export const ServicesContext = createContext<AppServices | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function usePorts(): Ports {
  return useProvided(ServicesContext).ports;
}

export function useSession(): Session<Account> {
  return useProvided(ServicesContext).session;
}

export function usePreferences(): [Preferences, (change: Partial<Preferences>) => void] {
  const { preferences } = useProvided(ServicesContext);
  return [useStore(preferences), preferences.setState];
}

export function useAccount(): Account {
  return useProvided(AccountContext);
}

export function useUser(): User {
  return useStore(useAccount().profile.user);
}
