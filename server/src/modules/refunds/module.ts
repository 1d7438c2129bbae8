import type { Module } from '../../platform/module';

export const refunds: Module = {};
