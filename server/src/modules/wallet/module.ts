import type { Module } from '../../platform/module';

export const wallet: Module = {};
