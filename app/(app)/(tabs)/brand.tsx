export { BrandScreen as default } from '@/components/brand/BrandScreen';
