// Run by the Gradle and Xcode builds before they package the app's assets.
import {buildWebPages} from './webPages.js';

await buildWebPages();
