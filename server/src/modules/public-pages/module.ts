import type { Module } from '../../platform/module';

export const publicPages: Module = {};
