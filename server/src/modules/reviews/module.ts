import type { Module } from '../../platform/module';

export const reviews: Module = {};
