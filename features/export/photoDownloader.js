import { watchedFetch } from '@/utils/connection';

const SIGNED_SECONDS = 600;

/** Gives a function that fetches the bytes of one stored file at a time. They are good only until its next call. */
export function photoDownloader(bucket) {
  // A signed address and not the SDK's download, whose Blob cannot give its bytes on a phone.
  return async (key) => {
    const { data } = await bucket.createSignedUrl(key, SIGNED_SECONDS);
    const response = data && (await watchedFetch(data.signedUrl));
    return response?.ok ? new Uint8Array(await response.arrayBuffer()) : null;
  };
}
