import { defineEndpoints } from '../core/endpoint';
import { acknowledged, id } from '../core/fields';
import { pageOf, pageQuery } from '../core/paging';
import {
  adFundingSchema,
  campaignDetailSchema,
  campaignFieldsSchema,
  campaignSchema,
} from './schemas';

const action = { method: 'POST', access: 'ads', response: campaignDetailSchema } as const;

export const adEndpoints = defineEndpoints({
  adFunding: {
    method: 'GET',
    path: '/businesses/:businessId/ad-funding',
    access: 'ads',
    summary: 'Read what active campaigns will take from the wallet at the next Lagos midnight',
    response: adFundingSchema,
  },
  campaignList: {
    method: 'GET',
    path: '/branches/:branchId/ads',
    access: 'ads',
    summary: 'List ad campaigns, newest first',
    query: pageQuery,
    response: pageOf(campaignSchema),
  },
  campaignDetail: {
    method: 'GET',
    path: '/branches/:branchId/ads/:campaignId',
    access: 'ads',
    summary: 'Read a campaign with its figures by day',
    response: campaignDetailSchema,
  },
  campaignCreate: {
    ...action,
    path: '/branches/:branchId/ads',
    summary: 'Create a campaign, as a draft or started',
    body: campaignFieldsSchema.safeExtend({ id }),
  },
  campaignUpdate: {
    ...action,
    method: 'PUT',
    path: '/branches/:branchId/ads/:campaignId',
    summary: 'Replace the settings of a draft, and optionally start it',
    body: campaignFieldsSchema,
  },
  campaignDelete: {
    method: 'DELETE',
    path: '/branches/:branchId/ads/:campaignId',
    access: 'ads',
    summary: 'Delete a draft',
    response: acknowledged,
  },
  campaignStart: {
    ...action,
    path: '/branches/:branchId/ads/:campaignId/start',
    summary: "Start a draft, charging one day's budget if it runs today",
  },
  campaignPause: {
    ...action,
    path: '/branches/:branchId/ads/:campaignId/pause',
    summary: 'Pause a campaign until it is resumed',
  },
  campaignResume: {
    ...action,
    path: '/branches/:branchId/ads/:campaignId/resume',
    summary: 'Resume a paused campaign, charging today unless it is already paid for',
  },
  campaignEnd: {
    ...action,
    path: '/branches/:branchId/ads/:campaignId/end',
    summary: 'End a campaign, paying today back if it had no impressions',
  },
});
