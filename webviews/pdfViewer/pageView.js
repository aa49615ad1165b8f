// 32 MB a canvas: A4 at about 290 dpi, and half of the limit on iOS.
const MAX_CANVAS_PIXELS = 8_000_000;
const MIN_PIXEL_RATIO = 2;

/** Distance from the visible area in CSS pixels; 0 if they overlap. */
function getDistanceFromViewport(element) {
  const {top, bottom} = element.getBoundingClientRect();
  const {offsetTop, height} = window.visualViewport;
  return Math.max(0, top - (offsetTop + height), offsetTop - bottom);
}

/**
 * A placeholder with the page's proportions. It holds a canvas only while it
 * is within one screen of the viewport, so memory is independent of page count.
 */
export function createPageView(page) {
  const pageSize = page.getViewport({scale: 1});
  const aspectRatio = pageSize.width / pageSize.height;
  const maxCanvasWidth = Math.sqrt(MAX_CANVAS_PIXELS * aspectRatio);

  const element = document.createElement('div');
  element.className = 'page';
  element.style.aspectRatio = aspectRatio;
  let canvas = null;

  function releaseCanvas() {
    if (canvas) {
      // WebKit frees the bitmap at once only when the canvas is resized.
      canvas.width = 0;
      canvas.remove();
      canvas = null;
      page.cleanup();
    }
  }

  async function drawCanvas(width) {
    const nextCanvas = document.createElement('canvas');
    nextCanvas.width = width;
    nextCanvas.height = width / aspectRatio;
    const viewport = page.getViewport({scale: width / pageSize.width});
    await page.render({canvas: nextCanvas, viewport}).promise;
    releaseCanvas();
    canvas = element.appendChild(nextCanvas);
  }

  async function updateCanvas() {
    const distance = getDistanceFromViewport(element);
    if (distance > window.innerHeight || element.clientWidth === 0) {
      releaseCanvas();
      return;
    }
    const zoom = distance === 0 ? Math.ceil(window.visualViewport.scale) : 1;
    const pixelRatio = Math.max(window.devicePixelRatio, MIN_PIXEL_RATIO);
    const width = Math.floor(
      Math.min(element.clientWidth * pixelRatio * zoom, maxCanvasWidth),
    );
    if (canvas?.width !== width) {
      await drawCanvas(width);
    }
  }

  return {element, updateCanvas, releaseCanvas};
}
