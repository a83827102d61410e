import {serveBuiltPreview} from '../../dev/builtPreview';

export default async function setup() {
  const preview = await serveBuiltPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.close;
}
