import { addressEndpoints } from '@rumfa/contract/addresses/endpoints';

import { defineMutation } from '@/lib/store/define-mutation';
import { defineQuery } from '@/lib/store/define-query';

export const usePlaceSearch = defineQuery(addressEndpoints.placeSearch, []);
// A mutation hook, because a button press triggers this lookup.
export const usePlaceNearest = defineMutation(addressEndpoints.placeNearest, []);
