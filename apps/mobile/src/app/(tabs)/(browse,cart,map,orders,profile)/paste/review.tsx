export { ReviewScreen as default } from '@/features/lists/review-screen';
