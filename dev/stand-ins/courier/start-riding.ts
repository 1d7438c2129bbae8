import type { CourierStandIn } from './start';

const STEP_INTERVAL_MS = 2000;

/** Advances every live trip on a timer. Returns the function that stops the timer. */
export function startRiding(couriers: CourierStandIn[]): () => void {
  const timer = setInterval(() => {
    for (const { fleet } of couriers.filter(({ isPaused }) => !isPaused)) {
      for (const { report } of fleet.listLiveTrips()) void fleet.advanceTrip(report.reference);
    }
  }, STEP_INTERVAL_MS);
  return () => clearInterval(timer);
}
