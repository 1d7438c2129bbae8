import type { Module } from '../../platform/module';

export const accountDeletion: Module = {};
