import type { Module } from '../../platform/module';

export const services: Module = {};
