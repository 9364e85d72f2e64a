/** Opens a PNG or JPEG file as a document of one page. */

/** The page has an opaque origin. An image from a data URL never taints a canvas, whatever the origin. */
function readDataUrl(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export async function openImagePages(file) {
  const dataUrl = await readDataUrl(file);
  const image = new Image();
  // The load event gives the size without decoding the pixels, so the app can refuse an oversized image first.
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`cannot load ${file.size} bytes as ${file.type}`));
    image.src = dataUrl;
  });
  const { naturalWidth: width, naturalHeight: height } = image;

  function drawPage(canvas, { scale, offsetX, offsetY }) {
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(image, offsetX, offsetY, width * scale, height * scale);
  }

  return [{ width, height, isVector: false, drawPage }];
}
