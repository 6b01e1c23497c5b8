import { api } from '@/api';

/** The pulse derives from the user's homes, match profile and alerts. */
export const pulseQuery = api.enhanceEndpoints({
  endpoints: {
    getMarketPulse: { providesTags: [{ type: 'collection', id: '/homes' }, 'market', 'alerts'] },
  },
}).endpoints.getMarketPulse;
