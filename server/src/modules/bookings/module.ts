import type { Module } from '../../platform/module';

export const bookings: Module = {};
