// Hermes has neither `crypto.getRandomValues` (uuid) nor `TextDecoder` (fontkit).
import 'react-native-get-random-values';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

global.TextDecoder = TextDecoder;
