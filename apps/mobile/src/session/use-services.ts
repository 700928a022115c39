import { useEffect, useState } from 'react';
import type { Ports } from '../platform/ports';
import { startServices, type AppServices } from './app-context';

let started: Promise<AppServices> | undefined;

/**
 * Starts the services once for the process, and gives null until then. Android mounts the app anew
 * with each activity, and a second session would spend the first one's refresh token.
 */
export function useServices(ports: Ports): AppServices | null {
  const [services, setServices] = useState<AppServices | null>(null);
  useEffect(() => void (started ??= startServices(ports)).then(setServices), [ports]);
  return services;
}
