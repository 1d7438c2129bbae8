import type { Module } from '../../platform/module';

export const payouts: Module = {};
