import { z } from 'zod';

export const campaignStatusSchema = z.enum([
  'draft',
  'active',
  'paused',
  'ended',
  'insufficient_funds',
]);
export type CampaignStatus = z.infer<typeof campaignStatusSchema>;

export type CampaignAction = 'edit' | 'delete' | 'start' | 'pause' | 'resume' | 'end';

/** Decides both which buttons the app shows and what the server allows. */
const ACTIONS_BY_STATUS: Record<CampaignStatus, CampaignAction[]> = {
  draft: ['edit', 'delete', 'start'],
  active: ['pause', 'end'],
  insufficient_funds: ['pause', 'end'],
  paused: ['resume', 'end'],
  ended: [],
};

export function isActionAllowed(status: CampaignStatus, action: CampaignAction): boolean {
  return ACTIONS_BY_STATUS[status].includes(action);
}
