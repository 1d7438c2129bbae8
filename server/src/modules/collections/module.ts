import type { Module } from '../../platform/module';

export const collections: Module = {};
