import { exportPreview } from '@rumfa/dev/expo';

/** Set REUSE_PREVIEW=1 to skip the export when the app is unchanged since the last run. */
export default async function preparePreview() {
  if (!process.env.REUSE_PREVIEW) await exportPreview();
}
