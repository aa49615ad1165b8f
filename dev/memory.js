import {startDevEnvironment} from './environment.js';
import {createMemoryParts} from './memoryParts.js';

await startDevEnvironment(createMemoryParts);
