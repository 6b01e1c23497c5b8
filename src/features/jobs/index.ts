export { getJobHref, type Job } from './job';
export { JobActivities } from './JobActivities';
export { JobCards } from './JobCards';
export { JobPage } from './JobPage';
export { JobProgress, type JobStep } from './JobProgress';
export { JobUpdates } from './JobUpdates';
export { PaidActionBar } from './PaidActionBar';
export { useJob } from './useJob';
export { usePaidAction, type PaidAction } from './usePaidAction';
