import {register} from 'node:module';

register('./sourceResolver.js', import.meta.url);
