import { createURL } from 'expo-linking';
import { after, createLiveActivity, type LiveActivity } from 'expo-widgets';

import type { LiveActivities } from '@/platform';
import { STALE_AFTER_MS } from '@/platform/liveActivities';
import { colorsByScheme } from '@/theme/tokens';

import { JobActivityLayout, type JobActivityProps } from './JobActivityLayout';

const FINAL_CONTENT_DURATION_MS = 15 * 60_000;

const colors: JobActivityProps['colors'] = {
  background: colorsByScheme.dark.brandNavy,
  title: colorsByScheme.dark.white,
  detail: colorsByScheme.dark.onBrandMuted,
  running: colorsByScheme.dark.brandAmber,
  succeeded: colorsByScheme.dark.onBrandSuccess,
  failed: colorsByScheme.dark.onBrandWarning,
};

const factory = createLiveActivity('JobActivity', JobActivityLayout);
const activitiesById = new Map<string, LiveActivity<JobActivityProps>>();

export const liveActivities: LiveActivities = {
  async showActivity(id, content) {
    const props = { content, colors };
    const staleDate = new Date(Date.now() + STALE_AFTER_MS);
    const activity = activitiesById.get(id);
    if (activity) await activity.update(props, staleDate);
    else activitiesById.set(id, factory.start(props, createURL(content.path), staleDate));
  },

  async endActivity(id, finalContent) {
    const activity = activitiesById.get(id);
    activitiesById.delete(id);
    if (!finalContent) return activity?.end('immediate');
    const dismissalDate = new Date(Date.now() + FINAL_CONTENT_DURATION_MS);
    return activity?.end(after(dismissalDate), { content: finalContent, colors });
  },

  async endAllActivities() {
    activitiesById.clear();
    await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
  },
};
