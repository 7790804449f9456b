import { BYTES_PER_MEGABYTE } from '@/lib/format';

/** The total size of the source PDFs, which all stay in memory. */
export const MAX_ORGANIZE_BYTES = 100 * BYTES_PER_MEGABYTE;

/** The total page count of the source PDFs. */
export const MAX_ORGANIZE_PAGES = 2000;

/** For one source PDF. A parsed object takes about 1.5 KB of memory. */
export const MAX_ORGANIZE_OBJECTS = 150_000;
