const MB = 1024 * 1024;

export const LIMITS = {
  jsonBytes: MB,
  jsonDepth: 32,
  pageRows: 100,
  uploadBytes: 10 * MB,
  /** What an owner may allow for the files that staff publish. */
  staffFileMegabytes: { least: 10, most: 500 },
  imagePixels: 100_000_000,
  /** Such an image is held whole while it is read. */
  progressiveImagePixels: 25_000_000,
  uploadQuotaBytes: 1024 * MB,
  /** Shared by everyone a community has not admitted. */
  strangersQuotaBytes: 10 * 1024 * MB,
  diskReserveBytes: 200 * MB,
  socketFrameBytes: 16 * 1024,
  socketsPerUser: 20,
  topicsPerSocket: 200,
} as const;

export const staffFileBytes = (community: { staffFileMegabytes: number }) =>
  community.staffFileMegabytes * MB;

export const fileTooLarge = (maxBytes: number) => `File too large (max ${Math.round(maxBytes / MB)} MB)`;
