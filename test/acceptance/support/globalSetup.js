import { servePreviewBuild } from './servePreviewBuild';

export default async function setUpPreview() {
  const preview = await servePreviewBuild();
  process.env.PREVIEW_ORIGIN = preview.origin;
  return preview.close;
}
