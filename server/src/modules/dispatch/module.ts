import type { Module } from '../../platform/module';

export const dispatch: Module = {};
