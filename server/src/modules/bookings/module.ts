import type { Module } from '../../platform/module';
import { bookingRoutes } from './booking-routes';
import { calendarRoutes } from './calendar-routes';
import { expireRequestJob } from './requests';
import { resourceRoutes } from './resource-routes';

export const bookings: Module = {
  routes: [...bookingRoutes, ...calendarRoutes, ...resourceRoutes],
  jobs: [expireRequestJob],
};
