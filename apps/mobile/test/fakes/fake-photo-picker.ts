export function createFakePhotoPicker() {
  return {
    pickPhotos: jest.fn(async (_maxCount: number): Promise<string[]> => []),
    recoverPendingPhotos: jest.fn(async (): Promise<string[]> => []),
    /** The bytes are `uri` in UTF-8, so a test can identify an uploaded photo by its body. */
    readBytes: jest.fn(async (uri: string) => new TextEncoder().encode(uri).buffer),
  };
}
