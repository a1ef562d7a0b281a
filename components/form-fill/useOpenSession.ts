import { useEffect, useState } from 'react';

import { useServices } from '@/components/app/contexts';
import type { ServiceContext } from '@/lib/services/context';
import type { FormSession } from '@/store/formSession';

/** Creates a session on mount and closes it on unmount. */
export function useOpenSession(
  createSession: (context: ServiceContext) => FormSession
): FormSession {
  const context = useServices();
  const [session] = useState(() => createSession(context));
  useEffect(() => () => void session.close(), [session]);
  return session;
}
