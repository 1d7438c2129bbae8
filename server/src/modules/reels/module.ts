import type { Module } from '../../platform/module';

export const reels: Module = {};
