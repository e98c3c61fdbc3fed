export const MAX_NAME_LENGTH = 80;

export const MAX_READING_COUNT = 100_000;
export const MAX_MAP_AREA_M2 = 200_000;
export const MAX_PHOTO_COUNT = 100;
export const MAX_PHOTO_SIDE_PX = 1600;
export const MAX_CLOUD_POINT_COUNT = 500_000;

export const MAX_PLAN_FILE_BYTES = 50_000_000;
export const MAX_PLAN_SOURCE_PIXELS = 110_000_000;
export const MAX_PLAN_SIDE_PX = 6000;
export const MAX_PLAN_PIXELS = 20_000_000;
export const MAX_PLAN_EXTENT_M = 1000;
export const MAX_REFERENCE_LENGTH_M = 500;

export const MAX_BACKUP_BYTES = 200_000_000;
