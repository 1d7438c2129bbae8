import type { Module } from '../../platform/module';

export const reports: Module = {};
