export {buildPreview as default} from '../../../dev/preview/server.js';
