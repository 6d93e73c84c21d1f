export { JobListScreen as default } from '@/features/lists/job-list-screen';
