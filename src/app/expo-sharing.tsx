export { SharedWishScreen as default } from '@/features/editor/components/SharedWishScreen';
