import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ApiContext } from '../../api/api-context';
import { createAccount } from '../../store/account';
import { AccountContext } from '../../store/account-context';
import { startAccountTriggers } from '../../store/account-triggers';
import { useAppServices } from '../../store/app-context';
import type { Session } from '../../store/session-store';

interface AccountProviderProps {
  /** Read on mount only. A new session must remount this component. */
  session: Session;
  children: ReactNode;
}

export function AccountProvider({
  session,
  children,
}: AccountProviderProps): ReactElement {
  const services = useAppServices();
  const [account] = useState(() =>
    createAccount(services, session.user.id, session.token),
  );
  useEffect(() => startAccountTriggers(services, account), [services, account]);
  return (
    <AccountContext value={account}>
      <ApiContext value={account.api}>
        <QueryClientProvider client={account.queryClient}>
          {children}
        </QueryClientProvider>
      </ApiContext>
    </AccountContext>
  );
}
