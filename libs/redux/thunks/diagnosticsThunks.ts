import { installApi } from '../../api/installApi';
import { createDiagnosticReport } from '../../core/diagnostics/diagnosticReport';
import type { AppThunk } from '../store';

/** Sends one report, unless the user has opted out or the stored choice could not be read. */
export function reportError(
  error: unknown,
  { isFatal }: { isFatal: boolean },
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { settings, storageStatus } = getState();
    if (
      settings.sharesDiagnostics &&
      storageStatus.loadedSliceNames.includes('settings')
    ) {
      await dispatch(
        installApi.endpoints.sendDiagnosticReport.initiate(
          createDiagnosticReport(error, isFatal),
          { track: false },
        ),
      );
    }
  };
}
