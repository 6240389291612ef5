import { en } from './locales/en';

export const CATALOGS = { en };
