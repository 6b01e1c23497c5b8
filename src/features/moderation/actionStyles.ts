import type { ModerationAction } from '@/api';
import type { IconName, Tone } from '@/ui';

export const ACTION_STYLES: Record<ModerationAction, { icon: IconName; tone: Tone }> = {
  approve_passport: { icon: 'shield-checkmark-outline', tone: 'success' },
  reject_passport: { icon: 'id-card-outline', tone: 'danger' },
  approve_listing: { icon: 'megaphone-outline', tone: 'success' },
  remove_listing: { icon: 'eye-off-outline', tone: 'danger' },
  dismiss_report: { icon: 'flag-outline', tone: 'neutral' },
  uphold_report: { icon: 'flag-outline', tone: 'success' },
  suspend_user: { icon: 'ban-outline', tone: 'danger' },
  lift_suspension: { icon: 'lock-open-outline', tone: 'success' },
  view_passport_image: { icon: 'eye-outline', tone: 'neutral' },
};
