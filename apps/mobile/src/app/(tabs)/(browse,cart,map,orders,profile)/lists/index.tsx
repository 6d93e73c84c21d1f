export { JobListsScreen as default } from '@/features/lists/job-lists-screen';
