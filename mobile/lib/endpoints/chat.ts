import { chatEndpoints } from '@rumfa/contract/chat/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { definePagedQuery } from '@/lib/store/define-paged-query';
import { defineQuery } from '@/lib/store/define-query';

export const useChatSummary = defineQuery(chatEndpoints.chatSummary, ['chat'], {
  offlinePriority: 'high',
});
export const useChatThreadList = definePagedQuery(chatEndpoints.chatThreadList, ['chat']);
export const useChatThreadDetail = defineQuery(chatEndpoints.chatThreadDetail, ['chat']);
export const useChatThreadOpen = defineMutation(chatEndpoints.chatThreadOpen, ['chat']);
export const useChatMessageList = definePagedQuery(chatEndpoints.chatMessageList, ['chat']);
