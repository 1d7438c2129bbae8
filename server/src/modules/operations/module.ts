import type { Module } from '../../platform/module';
import { cleanUpJobs } from './clean-up';

export const operations: Module = { jobs: cleanUpJobs };
