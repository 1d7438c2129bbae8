import type { Module } from '../../platform/module';

export const deliveries: Module = {};
