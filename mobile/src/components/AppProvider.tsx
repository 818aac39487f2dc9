import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppContext } from '../hooks/useApp';
import { SessionContext } from '../hooks/useSession';
import type { App } from '../services/session/app.service';

export function AppProvider({ app, children }: { app: App; children: ReactNode }): ReactElement {
  return (
    <AppContext value={app}>
      <SessionContext value={useStore(app.current).session}>{children}</SessionContext>
    </AppContext>
  );
}
