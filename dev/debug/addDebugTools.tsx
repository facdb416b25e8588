import type { Services } from '../../libs/core/services';
import type { FakeBilling } from '../services/fakeBilling';
import { createDebugOverrides } from './debugOverrides';
import { DebugScreen } from './DebugScreen';

/** Returns `services` with the debug screen, and with the clock and connectivity that it controls. */
export function addDebugTools<DevServices extends Services>(
  services: DevServices,
  billing: FakeBilling,
): DevServices {
  const overrides = createDebugOverrides(services);
  return {
    ...services,
    clock: overrides.clock,
    connectivity: overrides.connectivity,
    DebugScreen: () => <DebugScreen overrides={overrides} billing={billing} />,
  };
}
