import type { Module } from '../../platform/module';
import { bookingRoutes } from './booking-routes';
import { calendarRoutes } from './calendar-routes';
import { catalogueRoutes } from './catalogue-routes';
import { expireRequestJob } from './requests';

export const bookings: Module = {
  routes: [...bookingRoutes, ...calendarRoutes, ...catalogueRoutes],
  jobs: [expireRequestJob],
};
