import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { AccountContext, useSession } from '../../session/app-context';

/** Draws its children only while there is an account for them to use. */
export function AccountScope({ children }: { children: ReactNode }): ReactNode {
  const account = useStore(useSession().state, (session) => session.account);
  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
