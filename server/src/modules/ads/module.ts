import type { Module } from '../../platform/module';

export const ads: Module = {};
