import type { Module } from '../../platform/module';

export const staff: Module = {};
