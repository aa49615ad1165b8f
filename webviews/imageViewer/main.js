import {connectToApp, postToApp} from '../bridge.js';

const image = document.querySelector('img');
image.addEventListener('load', () => postToApp({type: 'rendered'}));
image.addEventListener('error', () => postToApp({type: 'failed'}));

connectToApp({
  show({base64, backgroundColor}) {
    document.body.style.backgroundColor = backgroundColor;
    // Browsers decode a raster image by its content, so a PNG loads too.
    image.src = `data:image/jpeg;base64,${base64}`;
  },
});
