export { NewWishScreen as default } from '@/features/editor/components/NewWishScreen';
