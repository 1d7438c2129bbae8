import type { Module } from '../../platform/module';

export const notifications: Module = {};
