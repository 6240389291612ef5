export { MissingWishScreen as default } from '@/features/wishes/components/MissingWishScreen';
