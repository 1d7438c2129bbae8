import type { Module } from '../../platform/module';

export const explore: Module = {};
