import type { Module } from '../../platform/module';
import { clearSaleJob } from './sale';
import { sendRefundJob } from './send-refund';

export const payments: Module = { jobs: [clearSaleJob, sendRefundJob] };
