import type { Module } from '../../platform/module';

export const branches: Module = {};
