import { useEffect } from 'react';

import { useAppDispatch } from '../../redux/hooks';
import { reportError } from '../../redux/thunks/diagnosticsThunks';

/** The runtime's handler ends the app on a fatal error, so the report gets this long to leave first. */
const REPORT_TIMEOUT_MS = 1500;

/** Reports errors that nothing caught, then passes them to the runtime's own handler. */
export function useUncaughtErrorReporting(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const previousHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(async (error: unknown, isFatal = false) => {
      const timeout = new Promise(resolve =>
        setTimeout(resolve, REPORT_TIMEOUT_MS),
      );
      await Promise.race([dispatch(reportError(error, { isFatal })), timeout]);
      previousHandler(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(previousHandler);
  }, [dispatch]);
}
